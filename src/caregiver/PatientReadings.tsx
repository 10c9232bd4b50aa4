import type { PatientSummary } from '@dilasa/core/patients';
import { vitals, type Ranges, type Vital } from '@dilasa/core/readings';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FallDetectionNote } from '@/readings/devices/FallDetectionNote';
import { VitalsGrid } from '@/readings/VitalsGrid';
import { Section } from '@/ui';

/** A family sees these always, and the others once they have been measured. */
const ALWAYS_SHOWN: readonly Vital[] = ['blood_pressure', 'heart_rate', 'spo2', 'glucose'];

export function PatientReadings({ patient, ranges }: { patient: PatientSummary; ranges?: Ranges }) {
  const { t } = useTranslation();
  const { id, latest } = patient;
  const shown = vitals.filter((vital) => ALWAYS_SHOWN.includes(vital) || latest[vital]);
  const openChart = (vital: Vital = 'blood_pressure') =>
    router.push(`/history/${id}?vital=${vital}`);
  return (
    <Section title={t('readings.latest')} link={{ label: t('history.link'), onPress: openChart }}>
      <VitalsGrid latest={latest} ranges={ranges} only={shown} onPress={openChart} />
      <FallDetectionNote patientId={id} />
    </Section>
  );
}
