import type { AlertGroup } from '@dilasa/core/alerts';
import { useTranslation } from 'react-i18next';
import { AlertPill } from '@/alerts/AlertPill';
import { urgencyOfGroup } from '@/alerts/look';
import { useAlertWording } from '@/alerts/wording';
import { MissedItems } from '@/escalations/MissedItems';
import { StandingPill } from '@/readings/StandingPill';
import { AlertLessonLink } from '@/training/AlertLessonLink';
import { Text } from '@/ui';
import { AlertCard } from './AlertCard';
import { SosCard } from './SosCard';

export function OpenAlertCard({ group, patientName }: { group: AlertGroup; patientName?: string }) {
  const { t } = useTranslation();
  const wording = useAlertWording();
  const { latest, count } = group;
  const { direction, severity } = latest;
  const repeats = wording.repeats(group);

  if (latest.kind === 'sos') return <SosCard alert={latest} patientName={patientName} />;
  return (
    <AlertCard
      alert={latest}
      patientName={patientName}
      outcome={wording.seen(latest) ?? t('caregiver.notSeen')}
      pill={
        direction && !latest.gain ? (
          <StandingPill standing={{ direction, severity }} />
        ) : (
          <AlertPill urgency={urgencyOfGroup(group)} count={count} />
        )
      }
    >
      {repeats && <Text variant="detail">{repeats}</Text>}
      {latest.kind === 'missed_adherence' && <MissedItems alert={latest} />}
      <AlertLessonLink alert={latest} />
    </AlertCard>
  );
}
