import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme/tones';

interface PointsProps {
  points: readonly string[];
  /** Stands before each point, in place of a dot. */
  icon?: Glyph;
  tone?: Tone;
}

export function Points({ points, icon, tone }: PointsProps) {
  return (
    <View role="list" className="gap-2.5">
      {points.map((point) => (
        <View key={point} role="listitem" className="flex-row gap-3">
          <View className="h-6 w-[22px] items-center justify-center">
            {icon ? (
              <Icon icon={icon} tone={tone} size={20} />
            ) : (
              <View className="h-1.5 w-1.5 rounded-full bg-ink" />
            )}
          </View>
          <Text className="flex-1">{point}</Text>
        </View>
      ))}
    </View>
  );
}
