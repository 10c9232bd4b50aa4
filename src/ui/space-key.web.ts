import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

/** react-native-web lets Space press only buttons, yet it is how people tick a box. */
export const pressOnSpace = (role: Role, onPress: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (role === 'button' || event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  },
});
