import { severities, standingOf, type Measurement } from '@dilasa/core/readings';
import { useTranslation } from 'react-i18next';
import type { OutboxItem } from '@/outbox/item';
import { Card, Row } from '@/ui';
import { useOwnRanges } from '../own-record';
import { measurementsOf, type Sitting } from '../sitting';
import { StandingPill } from '../StandingPill';
import { useVitalWording } from '../wording';
import { AdviceSheet } from './AdviceSheet';

const urgency = ({ finding }: Measurement) => (finding ? severities.indexOf(finding.severity) : -1);

interface SittingResultProps {
  item: OutboxItem<Sitting>;
  onDone: () => void;
}

/** The result of a saved sitting, led by its most urgent measurement. */
export function SittingResult({ item, onDone }: SittingResultProps) {
  const { t } = useTranslation();
  const wording = useVitalWording();
  const ranges = useOwnRanges();

  const [lead, ...others] = measurementsOf(item, ranges).sort((a, b) => urgency(b) - urgency(a));
  if (!lead) return null;

  const { vital, finding } = lead;
  const standing = standingOf(lead, ranges, item.at);
  const verdict = finding
    ? t(`readings.result.${finding.severity}.${finding.direction}`)
    : undefined;
  const value = vital === 'blood_pressure' ? wording.value(lead) : wording.withUnit(lead);
  const target = wording.target(vital, ranges, finding?.direction);

  return (
    <AdviceSheet
      itemId={item.id}
      title={t('readings.result.saved', { value })}
      pill={<StandingPill standing={standing} label={verdict} />}
      vital={vital}
      finding={finding}
      lead={standing === 'no_target' ? undefined : t('readings.result.target', { target })}
      onDone={onDone}
    >
      {others.map((other) => (
        <Card key={other.id} flush>
          <Row
            title={wording.withUnit(other)}
            detail={wording.name(other.vital)}
            trailing={<StandingPill standing={standingOf(other, ranges, item.at)} />}
          />
        </Card>
      ))}
    </AdviceSheet>
  );
}
