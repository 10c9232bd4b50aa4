import type { Escalation } from '@dilasa/core/escalations';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '@/patients/ContactRow';
import { usePatient } from '@/patients/patient-query';
import { RowGroup, Section } from '@/ui';

/** Whom the care manager phones about an escalation. */
export function FamilyContacts({ escalation }: { escalation: Escalation }) {
  const { t } = useTranslation();
  const { patientId: id, patientName: name, patientPhone: phone } = escalation;
  const caregiver = usePatient(id).data?.caregiver;
  const seePlan = () => router.push(`/queues/${id}?section=plan`);

  return (
    <Section title={t('common.call')} link={{ label: t('plan.seePlan'), onPress: seePlan }}>
      <RowGroup>
        <ContactRow contact={{ id, name, phone, role: 'patient' }} />
        {caregiver && <ContactRow contact={caregiver} />}
      </RowGroup>
    </Section>
  );
}
