import type { Patient } from '@dilasa/core/patients';
import { useTranslation } from 'react-i18next';
import { CaregiverTraining } from '@/training/CaregiverTraining';
import { RowGroup, Section } from '@/ui';
import { CareTeam } from '../CareTeam';
import { ContactRow } from '../ContactRow';
import { NoCaregiverRow } from '../NoCaregiverRow';
import { useEditLink } from './use-edit-link';

export function PeopleSection({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const editLink = useEditLink(patient.id);
  return (
    <>
      <Section title={t('patients.fields.caregiver')} link={editLink}>
        <RowGroup>
          {patient.caregiver ? <ContactRow contact={patient.caregiver} /> : <NoCaregiverRow />}
        </RowGroup>
      </Section>
      <CaregiverTraining patient={patient} />
      <CareTeam patient={patient} link={editLink} />
    </>
  );
}
