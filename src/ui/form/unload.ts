/** A phone closes an app without letting it ask. */
export const askBeforeUnload = (): (() => void) | undefined => undefined;
