import type { PatientSummary } from '@dilasa/core/patients';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContactRow } from '@/patients/ContactRow';
import { RowGroup, Section } from '@/ui';

export function LinkedPatients({ patients }: { patients: readonly PatientSummary[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('caregiver.caredFor')}>
      <RowGroup>
        <View role="list" aria-label={t('caregiver.caredFor')}>
          {patients.map((patient) => (
            <View key={patient.id} role="listitem">
              <ContactRow contact={{ ...patient, role: 'patient' }} />
            </View>
          ))}
        </View>
      </RowGroup>
    </Section>
  );
}
