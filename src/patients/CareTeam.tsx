import type { Patient } from '@dilasa/core/patients';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '@/ui';
import type { TextLinkProps } from '@/ui/TextLink';
import { ContactRow } from './ContactRow';

export function CareTeam({ patient, link }: { patient: Patient; link?: TextLinkProps }) {
  const { t } = useTranslation();
  return (
    <Section title={t('patients.team')} link={link}>
      <RowGroup>
        <ContactRow contact={patient.careManager} />
        <ContactRow contact={patient.cardiologist} />
        <ContactRow contact={patient.coach} />
      </RowGroup>
    </Section>
  );
}
