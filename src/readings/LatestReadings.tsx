import { withNewer } from '@dilasa/core/readings';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useIsStalled, useUnsent } from '@/outbox/hooks';
import { QueryView, Section } from '@/ui';
import { sittingKind, streamKind } from './outbox-kinds';
import { useOwnRanges, useOwnRecord } from './own-record';
import { openAddReading } from './routes';
import { measurementsOf } from './sitting';
import { VitalsGrid } from './VitalsGrid';

/** The signed-in patient's latest vitals, those that are still only on this phone included. */
export function LatestReadings() {
  const { t } = useTranslation();
  const record = useOwnRecord();
  const ranges = useOwnRanges();
  const sittings = useUnsent(sittingKind);
  const stream = useUnsent(streamKind);

  // A stream that is getting through would make its tile blink "Not sent" with every value.
  const unsent = (useIsStalled() ? [...sittings, ...stream] : sittings)
    .filter(({ refusal }) => !refusal)
    .flatMap((item) => measurementsOf(item, ranges));

  return (
    <Section
      title={t('readings.latest')}
      link={{ label: t('readings.add'), icon: Plus, onPress: openAddReading }}
    >
      <QueryView query={record}>
        {({ latest }) => (
          <VitalsGrid
            latest={withNewer(latest, unsent)}
            ranges={ranges}
            unsentIds={unsent.map(({ id }) => id)}
            onPress={openAddReading}
            onAdd={openAddReading}
          />
        )}
      </QueryView>
    </Section>
  );
}
