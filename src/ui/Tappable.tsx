import { Pressable, type PressableProps } from 'react-native';
import { pressOnSpace } from './space-key';

export interface TappableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

export const FOCUS_RING =
  'web:outline-offset-2 web:focus-visible:outline web:focus-visible:outline-2 web:focus-visible:outline-accent';

/** The base of every control: it dims while pressed, and shows a ring under keyboard focus. */
export function Tappable({ role = 'button', className = '', onPress, ...rest }: TappableProps) {
  return (
    <Pressable
      role={role}
      className={`active:opacity-70 ${FOCUS_RING} ${className}`}
      onPress={() => onPress()}
      {...(!rest.disabled && pressOnSpace(role, onPress))}
      {...rest}
    />
  );
}
