import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { washClass, type Tone } from './theme/tones';

export function IconTile({ icon, tone = 'accent' }: { icon: Glyph; tone?: Tone }) {
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-tile ${washClass[tone]}`}>
      <Icon icon={icon} tone={tone} />
    </View>
  );
}
