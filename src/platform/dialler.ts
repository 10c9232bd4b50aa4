import { openURL } from 'expo-linking';

/**
 * Opens the dialler, and says whether it opened. It does not ask `canOpenURL` first, which answers
 * no on phones that can dial.
 */
export const dial = (number: string): Promise<boolean> =>
  openURL(`tel:${number.replace(/[^\d+]/g, '')}`).then(
    () => true,
    () => false,
  );
