import { View } from 'react-native';
import { Text } from './Text';

export function NumberedSteps({ steps }: { steps: readonly string[] }) {
  return (
    <View role="list" className="gap-3">
      {steps.map((step, index) => (
        <View key={step} role="listitem" className="flex-row gap-3">
          <View className="h-[30px] w-[30px] items-center justify-center rounded-full bg-ink">
            <Text variant="label" tone="onInk" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1 pt-[3px]">{step}</Text>
        </View>
      ))}
    </View>
  );
}
