import { View } from 'react-native';
import { Text } from './Text';

const MOST_SHOWN = 99;

interface BadgeProps {
  count?: number;
  /** Red is reserved for counts that can include a critical alert or an SOS. */
  isUrgent?: boolean;
}

/** A count of things waiting. Zero draws nothing. */
export function Badge({ count = 0, isUrgent = false }: BadgeProps) {
  if (count === 0) return null;
  return (
    <View
      className={`min-w-[22px] items-center rounded-full px-1.5 py-0.5 ${isUrgent ? 'bg-sos' : 'bg-accent'}`}
    >
      <Text
        variant="tag"
        tone={isUrgent ? 'white' : 'onInk'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}
