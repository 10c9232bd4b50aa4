import type { Contact } from '@dilasa/core/people';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '@/ui';
import type { TextLinkProps } from '@/ui/TextLink';
import { ContactRow } from './ContactRow';
import { usePatient } from './patient-query';

interface FamilyContactsProps {
  patient: Omit<Contact, 'role'>;
  link?: TextLinkProps;
}

/** Whom staff phone about a patient: the patient, and the caregiver. */
export function FamilyContacts({ patient, link }: FamilyContactsProps) {
  const { t } = useTranslation();
  const caregiver = usePatient(patient.id).data?.caregiver;
  return (
    <Section title={t('common.call')} link={link}>
      <RowGroup>
        <ContactRow contact={{ ...patient, role: 'patient' }} />
        {caregiver && <ContactRow contact={caregiver} />}
      </RowGroup>
    </Section>
  );
}
