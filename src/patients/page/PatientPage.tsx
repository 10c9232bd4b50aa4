import type { Patient } from '@dilasa/core/patients';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PatientAlerts } from '@/alerts/PatientAlerts';
import { Banner, Screen, Segmented } from '@/ui';
import { STATUS_ICONS } from '../status-icons';
import { PatientHeader } from './PatientHeader';
import { SECTIONS } from './sections';

export function PatientPage({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const { section } = useLocalSearchParams<{ section?: string }>();
  const open = SECTIONS.find(({ name }) => name === section) ?? SECTIONS[0];
  const { id, status } = patient;

  return (
    <Screen wide>
      <PatientHeader patient={patient} />
      <Segmented
        label={patient.name}
        options={SECTIONS.map(({ name, label }) => ({ value: name, label: t(label) }))}
        value={open.name}
        onChange={(name) => router.setParams({ section: name })}
      />
      {status !== 'active' && (
        <Banner
          tone="muted"
          icon={STATUS_ICONS[status]}
          title={t(`patients.status.${status}.name`)}
          message={t('patients.inactive')}
        />
      )}
      <PatientAlerts patientId={id} />
      <open.Content patient={patient} />
    </Screen>
  );
}
