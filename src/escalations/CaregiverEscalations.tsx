import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useAlertGroups } from '@/alerts/queries';
import { itemsOf } from '@/api/paging';
import { shortName } from '@/i18n/names';
import { dial } from '@/platform/dialler';
import { AlertLessonLink } from '@/training/AlertLessonLink';
import { Button, ErrorBanner } from '@/ui';
import { EscalationFacts } from './EscalationFacts';
import { useEscalations } from './queries';

/** A patient's open escalations on Caregiver Home. */
export function CaregiverEscalations({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useEscalations('open', patientId);
  const alerts = itemsOf(useAlertGroups().data).map(({ latest }) => latest);
  if (!data) return <ErrorBanner error={error} onRetry={() => void refetch()} />;

  return itemsOf(data).map((escalation) => {
    const alert = alerts.find(({ id }) => id === escalation.alertId);
    return (
      <EscalationFacts key={escalation.id} escalation={escalation}>
        {alert && escalation.cause === 'missed_medicines' && <AlertLessonLink alert={alert} />}
        <Button
          size="small"
          variant="outline"
          className="mt-1"
          icon={Phone}
          label={t('common.callPerson', { name: shortName(escalation.patientName) })}
          onPress={() => void dial(escalation.patientPhone)}
        />
      </EscalationFacts>
    );
  });
}
