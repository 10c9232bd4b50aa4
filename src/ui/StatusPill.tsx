import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { washClass, type Tone } from './theme/tones';

interface StatusPillProps {
  tone: Tone;
  icon: Glyph;
  label: string;
}

/** A status is always colour, icon and word together. */
export function StatusPill({ tone, icon, label }: StatusPillProps) {
  return (
    <View className="max-w-full flex-row">
      <View
        className={`shrink flex-row items-center gap-1 rounded-tile py-1 pl-2 pr-2.5 ${washClass[tone]}`}
      >
        <Icon icon={icon} tone={tone} size={16} />
        <Text variant="tag" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
