import type { VitalHistory } from '@dilasa/core/history';
import { hasTarget } from '@dilasa/core/readings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { useVitalWording } from '@/readings/wording';
import { Text } from '@/ui';

export function Legend({ history: { vital, target, thinned, count } }: { history: VitalHistory }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useVitalWording();
  const hasBand = hasTarget(vital, target);
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        {hasBand && <View className="h-3 w-5 rounded-sm border border-good/40 bg-good-wash" />}
        <Text variant="detail" className="shrink">
          {hasBand
            ? t('history.target', { target: wording.targetWithUnit(vital, target) })
            : wording.standing('no_target')}
        </Text>
      </View>
      {thinned && (
        <Text variant="caption">{t('history.thinned', { whole: format.number(count) })}</Text>
      )}
    </View>
  );
}
