import { useTranslation } from 'react-i18next';
import { MedicinesRow } from '@/prescriptions/MedicinesRow';
import { useTodaysMedicines } from '@/prescriptions/queries';
import { RowGroup, Section } from '@/ui';
import { WeekAtAGlance } from './adherence/WeekAtAGlance';
import { usePlan } from './queries';

/** The patient's week on Caregiver Home. Its medicines stay on the phone for an emergency. */
export function CaregiverPlan({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const { data: plan } = usePlan(patientId);
  const medicines = useTodaysMedicines(patientId);
  if (!plan || !medicines || plan.items.length + medicines.length === 0) return null;

  return (
    <Section title={t('plan.carePlan')}>
      <WeekAtAGlance plan={plan} />
      <RowGroup>
        <MedicinesRow medicines={medicines} />
      </RowGroup>
    </Section>
  );
}
