import { severities, verdictOf, WEIGHT_GAIN, type Measurement } from '@dilasa/core/readings';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { useOwnRanges } from '../own-record';
import { StandingPill } from '../StandingPill';
import { useVitalWording } from '../wording';
import { AdviceSheet } from './AdviceSheet';
import { MeasurementCards } from './MeasurementCards';

const urgency = ({ finding }: Measurement) => (finding ? severities.indexOf(finding.severity) : -1);

interface SavedResultProps {
  itemId: string;
  measurements: Measurement[];
  onDone: () => void;
}

/** What was just saved, led by the most urgent measurement. */
export function SavedResult({ itemId, measurements, onDone }: SavedResultProps) {
  const { t } = useTranslation();
  const wording = useVitalWording();
  const ranges = useOwnRanges();
  const now = useNow();

  const [lead, ...others] = [...measurements].sort((a, b) => urgency(b) - urgency(a));
  if (!lead) return null;

  const { vital, finding } = lead;
  const standing = verdictOf(lead, ranges, now);
  const gain = finding?.gain;
  const verdict =
    finding && !gain ? t(`readings.result.${finding.severity}.${finding.direction}`) : undefined;
  const value = vital === 'blood_pressure' ? wording.value(lead) : wording.withUnit(lead);
  const target = wording.target(vital, ranges, finding?.direction);
  const aim = standing === 'no_target' ? undefined : t('readings.result.target', { target });

  return (
    <AdviceSheet
      itemId={itemId}
      title={t('readings.result.saved', { value })}
      pill={<StandingPill standing={standing} label={verdict} />}
      vital={vital}
      finding={finding}
      lead={gain ? t('readings.result.gain', { gain, days: WEIGHT_GAIN.days }) : aim}
      onDone={onDone}
    >
      <MeasurementCards measurements={others} />
    </AdviceSheet>
  );
}
