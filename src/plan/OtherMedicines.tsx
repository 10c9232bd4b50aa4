import { useTranslation } from 'react-i18next';
import { useToday } from '@/api/clock';
import { itemsOf } from '@/api/paging';
import { PrescriptionList } from '@/prescriptions/PrescriptionList';
import { usePrescriptions } from '@/prescriptions/queries';
import { ErrorBanner, Section } from '@/ui';

/** The prescriptions that make no task today: those taken as needed, and those yet to start. */
export function OtherMedicines({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const { data, error, refetch } = usePrescriptions(patientId);
  const others = itemsOf(data).filter(({ doses, startsOn }) => !doses || startsOn > today);

  if (!data) return <ErrorBanner error={error} onRetry={() => void refetch()} />;
  if (others.length === 0) return null;
  return (
    <Section title={t('plan.otherMedicines')}>
      <PrescriptionList prescriptions={others} />
    </Section>
  );
}
