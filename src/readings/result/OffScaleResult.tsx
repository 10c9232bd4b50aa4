import { useTranslation } from 'react-i18next';
import type { OutboxItem } from '@/outbox/item';
import type { OffScale } from '../outbox-kinds';
import { useOwnRanges } from '../own-record';
import { measurementsOf, type Sitting } from '../sitting';
import { StandingPill } from '../StandingPill';
import { AdviceSheet } from './AdviceSheet';
import { MeasurementCards } from './MeasurementCards';

export interface OffScaleItems {
  reportItem: OutboxItem<OffScale>;
  /** The valid values that were entered in the same form. */
  sittingItem?: OutboxItem<Sitting>;
}

interface OffScaleResultProps extends OffScaleItems {
  onDone: () => void;
}

export function OffScaleResult({ reportItem, sittingItem, onDone }: OffScaleResultProps) {
  const { t } = useTranslation();
  const ranges = useOwnRanges();
  const { vital, direction } = reportItem.payload;
  const finding = { direction, severity: 'critical' } as const;
  return (
    <AdviceSheet
      itemId={reportItem.id}
      title={t('readings.offScale.result')}
      pill={<StandingPill standing={finding} label={t(`readings.offScale.value.${direction}`)} />}
      vital={vital}
      finding={finding}
      lead={t('readings.offScale.meanwhile')}
      onDone={onDone}
    >
      {sittingItem && <MeasurementCards measurements={measurementsOf(sittingItem, ranges)} />}
    </AdviceSheet>
  );
}
