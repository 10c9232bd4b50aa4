export const waitMilliseconds = (durationMs: number) =>
  new Promise<void>((resolve) => setTimeout(resolve, durationMs));
