import { View } from 'react-native';
import { Icon, type Glyph } from '@/ui';

/** Looks like a round button, on a card that is pressed as a whole. */
export function ActionDisc({ icon }: { icon: Glyph }) {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-full bg-ink">
      <Icon icon={icon} tone="onInk" />
    </View>
  );
}
