/** Puts the question, and calls `leave` on a yes. */
export type AskToLeave = (exit: { leave: () => void }) => void;

/** On a phone, every way out of a screen goes through the navigator. */
export const guardBrowserExits: (ask: AskToLeave) => (() => void) | undefined = () => undefined;
