import type { TextInputProps } from 'react-native';

/** On a phone's keyboard, Enter inserts a line break. */
export const submitOnEnter: (onSubmit: () => void) => TextInputProps['onKeyPress'] = () =>
  undefined;
