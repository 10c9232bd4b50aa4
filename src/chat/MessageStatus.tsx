import { View } from 'react-native';
import { Icon, Text, type Glyph, type Tone } from '@/ui';

interface MessageStatusProps {
  label: string;
  icon?: Glyph;
  tone?: Tone;
}

/** The last line of a bubble: its time or delivery state. */
export function MessageStatus({ label, icon, tone = 'muted' }: MessageStatusProps) {
  return (
    <View className="flex-row items-center justify-end gap-1">
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
      {icon && <Icon icon={icon} tone={tone} size={14} />}
    </View>
  );
}
