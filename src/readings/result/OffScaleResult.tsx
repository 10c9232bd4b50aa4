import { useTranslation } from 'react-i18next';
import type { OutboxItem } from '@/outbox/item';
import type { OffScale } from '../outbox-kinds';
import { StandingPill } from '../StandingPill';
import { AdviceSheet } from './AdviceSheet';

interface OffScaleResultProps {
  item: OutboxItem<OffScale>;
  onDone: () => void;
}

export function OffScaleResult({ item, onDone }: OffScaleResultProps) {
  const { t } = useTranslation();
  const { vital, direction } = item.payload;
  const finding = { direction, severity: 'critical' } as const;
  return (
    <AdviceSheet
      itemId={item.id}
      title={t('readings.offScale.result')}
      pill={<StandingPill standing={finding} label={t(`readings.offScale.value.${direction}`)} />}
      vital={vital}
      finding={finding}
      lead={t('readings.offScale.meanwhile')}
      onDone={onDone}
    />
  );
}
