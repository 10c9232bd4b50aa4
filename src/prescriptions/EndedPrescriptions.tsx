import { useTranslation } from 'react-i18next';
import { itemsOf } from '@/api/paging';
import { Section, ShowMore } from '@/ui';
import { PrescriptionList } from './PrescriptionList';
import { usePrescriptions } from './queries';

export function EndedPrescriptions({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const query = usePrescriptions(patientId, 'ended');
  const ended = itemsOf(query.data);
  if (ended.length === 0 && !query.error) return null;

  return (
    <Section title={t('prescriptions.ended')}>
      {ended.length > 0 && <PrescriptionList prescriptions={ended} />}
      <ShowMore query={query} />
    </Section>
  );
}
