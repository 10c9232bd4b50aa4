import type { Alert } from '@dilasa/core/alerts';
import type { Patient } from '@dilasa/core/patients';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PatientAlerts } from '@/alerts/PatientAlerts';
import { Banner, ChipGroup, Screen, Segmented } from '@/ui';
import { STATUS_ICONS } from '../status-icons';
import { PatientHeader } from './PatientHeader';
import { SECTIONS, TABS } from './sections';

/** An alert shows in full only above the section that explains it. An SOS never collapses. */
function getCollapsedAlertKinds(sectionName: string): Alert['kind'][] {
  if (sectionName === 'vitals') return [];
  if (sectionName === 'plan') return ['off_range'];
  return ['off_range', 'missed_adherence'];
}

export function PatientPage({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const { section } = useLocalSearchParams<{ section?: string }>();
  const activeSection = SECTIONS.find(({ name }) => name === section) ?? SECTIONS[0];
  const tabSections = SECTIONS.filter(({ tab }) => tab === activeSection.tab);
  const { id, status } = patient;
  const openSection = (name: string) => router.setParams({ section: name });

  return (
    <Screen wide>
      <PatientHeader patient={patient} />
      <Segmented
        label={patient.name}
        options={TABS.map(({ name, label }) => ({ value: name, label: t(label) }))}
        value={activeSection.tab}
        onChange={openSection}
      />
      {status !== 'active' && (
        <Banner
          tone="muted"
          icon={STATUS_ICONS[status]}
          title={t(`patients.status.${status}.name`)}
          message={t('patients.inactive')}
        />
      )}
      <PatientAlerts patientId={id} collapsedKinds={getCollapsedAlertKinds(activeSection.name)} />
      {tabSections.length > 1 && (
        <ChipGroup
          label={t('patients.sections.label')}
          options={tabSections.map(({ name, label }) => ({ value: name, label: t(label) }))}
          value={activeSection.name}
          onChange={openSection}
        />
      )}
      <activeSection.Content patient={patient} />
    </Screen>
  );
}
