/** Runs like a real clock, and can be moved. */
export function movableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset).toISOString(),
    advance(milliseconds: number) {
      offset += milliseconds;
    },
    set(moment: string | Date) {
      offset = new Date(moment).getTime() - Date.now();
    },
  };
}
