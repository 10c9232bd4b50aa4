import type { WindowLook } from './paint-window';
import { cssVariables, palettes } from './tokens';

/** Colours the document itself, so that scroll bars and modals, which mount outside the app, match. */
export function paintWindow({ scheme, language }: WindowLook) {
  // Screen readers choose their voice by this.
  document.documentElement.lang = language;

  const { style } = document.documentElement;
  for (const [name, value] of Object.entries(cssVariables(scheme))) style.setProperty(name, value);
  style.backgroundColor = palettes[scheme].page;
  style.colorScheme = scheme;
}
