/** Dilasa's mark, a heart held in a cupped hand, on a square of this side. */
export const MARK_SIDE = 96;

export const markPaths = {
  heart:
    'M48 63c-1.2 0-2.3-.4-3.3-1.2C35 54 24 44.5 24 31.5 24 23.5 30 17.5 37.2 17.5c4.5 0 8.4 2.3 10.8 6 2.4-3.7 6.3-6 10.8-6C66 17.5 72 23.5 72 31.5c0 13-11 22.5-20.7 30.3-1 .8-2.1 1.2-3.3 1.2Z',
  hand: 'M8 48a3.5 3.5 0 0 1 6.6-1.8C21 61 33 71.5 48 71.5S75 61 81.4 46.2A3.5 3.5 0 0 1 88 48c-1.5 22-18.5 39-40 39S9.5 70 8 48Z',
};
