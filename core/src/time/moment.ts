export type Moment = Date | string | number;

/** Milliseconds from one moment to another; negative when `to` is the earlier. */
export const elapsed = (from: Moment, to: Moment) =>
  new Date(to).getTime() - new Date(from).getTime();

/** The instant that many milliseconds after a moment. */
export const after = (moment: Moment, milliseconds: number) =>
  new Date(new Date(moment).getTime() + milliseconds).toISOString();

export const before = (moment: Moment, milliseconds: number) => after(moment, -milliseconds);
