import type { Role } from 'react-native';

/** A phone presses a focused control from a keyboard by itself. */
export const pressOnSpace: (role: Role, onPress: () => void) => object = () => ({});
