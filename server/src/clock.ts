export interface Clock {
  /** An ISO instant in UTC, the form that every time has inside the server. */
  now(): string;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };
