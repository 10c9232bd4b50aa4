import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from './theme/scheme';
import type { ColorName } from './theme/tokens';

export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  tone?: ColorName;
  size?: number;
}

/** Icons are decoration: the word or the control around one carries its meaning. */
export const Icon = memo(function Icon({ icon: Drawing, tone = 'ink', size = 22 }: IconProps) {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[tone]} size={size} />
    </View>
  );
});
