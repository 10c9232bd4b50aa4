export const MARK_SIDE = 96;

/** Dilasa's mark: a heart held in a cupped hand, which is also the flame of a diya. */
export const markPaths = {
  heart:
    'M48 59c-1.2 0-2.3-.4-3.3-1.2C35 50 24 40.5 24 27.5c0-8 6-14 13.2-14 4.5 0 8.4 2.3 10.8 6 2.4-3.7 6.3-6 10.8-6 7.2 0 13.2 6 13.2 14 0 13-11 22.5-20.7 30.3-1 .8-2.1 1.2-3.3 1.2Z',
  hand: 'M8 44a3.5 3.5 0 0 1 6.6-1.8C21 57 33 67.5 48 67.5S75 57 81.4 42.2A3.5 3.5 0 0 1 88 44c-1.5 22-18.5 39-40 39S9.5 66 8 44Z',
};
