import { View } from 'react-native';
import { initialsOf } from './initials';
import { Text } from './Text';

const sizes = {
  small: { box: 'h-9 w-9', text: 'tag' },
  regular: { box: 'h-11 w-11', text: 'strong' },
  large: { box: 'h-16 w-16', text: 'heading' },
} as const;

export function Avatar({ name, size = 'regular' }: { name: string; size?: keyof typeof sizes }) {
  const { box, text } = sizes[size];
  return (
    <View aria-hidden className={`items-center justify-center rounded-full bg-accent-wash ${box}`}>
      <Text variant={text} tone="accent" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
