import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import type { FieldProps } from './field-props';
import { FieldError } from './FieldError';

type FieldFrameProps = PropsWithChildren<Pick<FieldProps<unknown>, 'label' | 'hint' | 'error'>>;

/** The box of a field. Its border thickens with focus or an error, and the padding gives way. */
export function boxClass(error: string | undefined, focused = false) {
  if (error) return 'border-2 border-critical bg-card px-[15px] py-0';
  if (focused) return 'border-2 border-accent bg-card px-[15px] py-0';
  return 'border border-edge bg-card px-4 py-px';
}

/** A label over any control, and its error or hint under it. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? <Text variant="detail">{hint}</Text> : null}
    </View>
  );
}
