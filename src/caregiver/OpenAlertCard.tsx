import type { AlertGroup } from '@dilasa/core/alerts';
import { useTranslation } from 'react-i18next';
import { AlertPill } from '@/alerts/AlertPill';
import { urgencyOfGroup } from '@/alerts/look';
import { useAlertWording } from '@/alerts/wording';
import { MissedItems } from '@/escalations/MissedItems';
import { StandingPill } from '@/readings/StandingPill';
import { AlertLessonLink } from '@/training/AlertLessonLink';
import { Button, Text } from '@/ui';
import { AlertCard } from './AlertCard';
import { openEmergency } from './open-emergency';

export function OpenAlertCard({ group, patientName }: { group: AlertGroup; patientName?: string }) {
  const { t } = useTranslation();
  const wording = useAlertWording();
  const { latest, count } = group;
  const { direction, severity, patientId } = latest;
  const repeats = wording.repeats(group);

  return (
    <AlertCard
      alert={latest}
      patientName={patientName}
      outcome={wording.seen(latest) ?? t('caregiver.notSeen')}
      pill={
        direction ? (
          <StandingPill standing={{ direction, severity }} />
        ) : (
          <AlertPill urgency={urgencyOfGroup(group)} count={count} />
        )
      }
    >
      {repeats && <Text variant="detail">{repeats}</Text>}
      {latest.kind === 'missed_adherence' && <MissedItems alert={latest} />}
      {latest.kind === 'sos' ? (
        <Button
          size="small"
          variant="dangerOutline"
          className="mt-1"
          label={t('caregiver.whatToDo')}
          onPress={() => openEmergency(patientId)}
        />
      ) : (
        <AlertLessonLink alert={latest} />
      )}
    </AlertCard>
  );
}
