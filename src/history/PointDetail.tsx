import type { Point } from '@dilasa/core/history';
import { verdictOf, wouldNowDiffer, type Ranges } from '@dilasa/core/readings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { StandingPill } from '@/readings/StandingPill';
import { useVitalWording } from '@/readings/wording';
import { Text } from '@/ui';

interface PointDetailProps {
  point: Point;
  target: Ranges;
  actions: ReactNode;
  large?: boolean;
}

export function PointDetail({ point, target, actions, large = false }: PointDetailProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useVitalWording();
  const now = useNow();
  const verdict = verdictOf(point, target, now);

  return (
    <View className="gap-0.5 px-4 py-3">
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="flex-row items-baseline gap-1">
          <Text variant={large ? 'value' : 'strong'}>{wording.value(point)}</Text>
          <Text variant="caption">{wording.unit(point.vital)}</Text>
        </View>
        {verdict !== 'no_target' && (
          <View>
            <StandingPill standing={verdict} />
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Text variant="detail" className="shrink">
          {t(`history.source.${point.source}`, { when: format.dayTime(point.takenAt, now) })}
        </Text>
        {actions}
      </View>
      {verdict !== 'before_target' && wouldNowDiffer(point, target) && (
        <Text variant="caption">{t('history.earlierTarget')}</Text>
      )}
    </View>
  );
}
