import { DEFAULT_RANGES, standingOf, type Measurement, type Ranges } from '@dilasa/core/readings';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { Card, StatusPill, Text } from '@/ui';
import { StandingPill } from './StandingPill';
import { useVitalWording } from './wording';

interface VitalTileProps {
  measurement: Measurement;
  /** Left out where the patient's ranges are not known. */
  ranges?: Ranges;
  isUnsent?: boolean;
  selected?: boolean;
  onPress?: () => void;
}

export function VitalTile({ measurement, ranges, isUnsent = false, ...card }: VitalTileProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useVitalWording();
  const now = useNow();

  const { vital, takenAt } = measurement;
  const standing = standingOf(measurement, ranges ?? DEFAULT_RANGES, now);
  const hasPill = standing !== 'no_target';
  const verdict = hasPill || ranges ? wording.standing(standing) : undefined;
  const spoken = [
    wording.name(vital),
    wording.withUnit(measurement),
    verdict,
    format.ago(takenAt, now),
    isUnsent && t('readings.unsent.tag'),
  ];

  return (
    <Card flush className="grow" accessibilityLabel={spoken.filter(Boolean).join(', ')} {...card}>
      <View className="gap-0.5 px-3.5 py-3">
        <Text variant="detail">{wording.name(vital)}</Text>
        <View className="flex-row flex-wrap items-baseline gap-x-1">
          <Text variant="value" tone={standing === 'stale' ? 'muted' : 'ink'}>
            {wording.value(measurement)}
          </Text>
          {vital !== 'steps' && <Text variant="caption">{wording.unit(vital)}</Text>}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {hasPill && <StandingPill standing={standing} />}
          <Text variant="caption" className="shrink">
            {[!hasPill && verdict, format.age(takenAt, now)].filter(Boolean).join(' · ')}
          </Text>
          {isUnsent && <StatusPill tone="muted" icon={CloudOff} label={t('readings.unsent.tag')} />}
        </View>
      </View>
    </Card>
  );
}
