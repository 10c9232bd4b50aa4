import { View } from 'react-native';
import { Text } from './Text';

const MOST_SHOWN = 99;

/** A count of things waiting. Zero draws nothing. */
export function Badge({ count = 0 }: { count?: number }) {
  if (count === 0) return null;
  return (
    <View className="min-w-[22px] items-center rounded-full bg-sos px-1.5 py-0.5">
      <Text variant="tag" tone="white" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}
