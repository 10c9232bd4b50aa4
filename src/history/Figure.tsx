import { View } from 'react-native';
import { Text } from '@/ui';

export function Figure({
  label,
  value,
  suffix,
}: {
  label: string;
  value: string;
  suffix?: string;
}) {
  return (
    <View accessible>
      <Text variant="detail">{label}</Text>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text variant="value">{value}</Text>
        {suffix ? <Text variant="caption">{suffix}</Text> : null}
      </View>
    </View>
  );
}
