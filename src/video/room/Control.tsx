import { View } from 'react-native';
import { Icon, Tappable, Text, type Glyph } from '@/ui';

const LOOKS = {
  on: { disc: 'border-edge bg-card', tone: 'ink' },
  off: { disc: 'border-ink bg-ink', tone: 'onInk' },
  leave: { disc: 'border-sos bg-sos', tone: 'white' },
} as const;

interface ControlProps {
  icon: Glyph;
  look: keyof typeof LOOKS;
  label: string;
  onPress: () => void;
}

/** A round button with its word under it, for someone to whom the icons are new. */
export function Control({ icon, look, label, onPress }: ControlProps) {
  const { disc, tone } = LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      className="max-w-28 flex-1 items-center gap-1 rounded-tile"
    >
      <View className={`h-14 w-14 items-center justify-center rounded-full border ${disc}`}>
        <Icon icon={icon} tone={tone} size={24} />
      </View>
      <Text variant="label" className="text-center">
        {label}
      </Text>
    </Tappable>
  );
}
