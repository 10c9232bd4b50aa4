import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '@/api/paging';
import { shortName } from '@/i18n/names';
import { dial } from '@/platform/dialler';
import { Button, ErrorBanner } from '@/ui';
import { EscalationFacts } from './EscalationFacts';
import { useEscalations } from './queries';

/** A patient's open escalations on Caregiver Home. */
export function CaregiverEscalations({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useEscalations('open', patientId);
  if (!data) return <ErrorBanner error={error} onRetry={() => void refetch()} />;

  return itemsOf(data).map((escalation) => (
    <EscalationFacts key={escalation.id} escalation={escalation}>
      <Button
        size="small"
        variant="outline"
        className="mt-1"
        icon={Phone}
        label={t('common.callPerson', { name: shortName(escalation.patientName) })}
        onPress={() => void dial(escalation.patientPhone)}
      />
    </EscalationFacts>
  ));
}
