import { useTranslation } from 'react-i18next';
import { useUnsent } from '@/outbox/hooks';
import { oldestFirst, type OutboxItem } from '@/outbox/item';
import type { Glyph } from '@/ui';
import { VITAL_ICONS } from '../icons';
import { offScaleKind, sittingKind, streamKind } from '../outbox-kinds';
import { measurementsOf, type Sitting } from '../sitting';
import { useVitalWording } from '../wording';

export interface UnsentReading {
  item: OutboxItem;
  title: string;
  icon: Glyph | undefined;
}

/** Unsent readings in words, oldest first. A tracker's waiting stream is only counted. */
export function useUnsentReadings() {
  const { t } = useTranslation();
  const wording = useVitalWording();
  const sittings = useUnsent(sittingKind);
  const stream = useUnsent(streamKind);
  const reports = useUnsent(offScaleKind);

  function describeSitting(item: OutboxItem<Sitting>): UnsentReading {
    const measurements = measurementsOf(item, {});
    const words = measurements.map(
      (one) => `${wording.shortName(one.vital)} ${wording.value(one)}`,
    );
    const [first] = measurements;
    return { item, title: words.join(', '), icon: first && VITAL_ICONS[first.vital] };
  }

  const listed = [
    ...[...sittings, ...stream.filter(({ refusal }) => refusal)].map(describeSitting),
    ...reports.map((item): UnsentReading => {
      const { vital, direction } = item.payload;
      const title = `${wording.shortName(vital)}: ${t(`readings.offScale.value.${direction}`)}`;
      return { item, title, icon: VITAL_ICONS[vital] };
    }),
  ].sort((a, b) => oldestFirst(a.item, b.item));

  return {
    refused: listed.filter(({ item }) => item.refusal),
    waiting: listed.filter(({ item }) => !item.refusal),
    streamCount: stream.filter(({ refusal }) => !refusal).length,
  };
}
