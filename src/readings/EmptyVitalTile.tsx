import type { Vital } from '@dilasa/core/readings';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '@/ui';
import { useVitalWording } from './wording';

export function EmptyVitalTile({ vital, onPress }: { vital: Vital; onPress?: () => void }) {
  const { t } = useTranslation();
  const name = useVitalWording().name(vital);
  return (
    <Card
      flush
      className="grow"
      accessibilityLabel={`${name}, ${t('readings.none')}`}
      onPress={onPress}
    >
      <View className="gap-1 px-3.5 py-3">
        <Text variant="detail">{name}</Text>
        <View className="min-h-8 flex-row items-center gap-1">
          {onPress && <Icon icon={Plus} tone="accent" size={17} />}
          <Text variant="label" tone={onPress ? 'accent' : 'muted'} className="shrink">
            {onPress ? t('readings.addFirst') : t('readings.none')}
          </Text>
        </View>
      </View>
    </Card>
  );
}
