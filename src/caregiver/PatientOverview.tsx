import type { PatientSummary } from '@dilasa/core/patients';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useAlertGroups } from '@/alerts/queries';
import { useNow } from '@/api/clock';
import { itemsOf } from '@/api/paging';
import { NextAppointments } from '@/appointments/NextAppointments';
import { CaregiverEscalations } from '@/escalations/CaregiverEscalations';
import { shortName } from '@/i18n/names';
import { CareTeam } from '@/patients/CareTeam';
import { usePatient } from '@/patients/patient-query';
import { CaregiverPlan } from '@/plan/CaregiverPlan';
import { dial } from '@/platform/dialler';
import { ConnectionLostBanner } from '@/realtime/ConnectionLostBanner';
import { NotificationsBanner } from '@/settings/NotificationsBanner';
import { TrainingSummary } from '@/training/TrainingSummary';
import { Button, ErrorBanner } from '@/ui';
import { headlineOf } from './headline';
import { HomeHeader } from './HomeHeader';
import { LinkedPatients } from './LinkedPatients';
import { OpenAlertCard } from './OpenAlertCard';
import { PatientReadings } from './PatientReadings';
import { PatientSwitch } from './PatientSwitch';

interface PatientOverviewProps {
  current: PatientSummary;
  patients: readonly PatientSummary[];
}

export function PatientOverview({ current, patients }: PatientOverviewProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { data: record } = usePatient(current.id);
  const alerts = useAlertGroups();
  const groups = itemsOf(alerts.data).filter(({ latest }) => latest.patientId === current.id);
  // A missed plan shows as its escalation, which says more than its alert.
  const unescalated = groups.filter(({ latest }) => latest.kind !== 'missed_adherence');

  return (
    <>
      <HomeHeader title={headlineOf(t, current, groups, now)} />
      {patients.length > 1 && <PatientSwitch patients={patients} currentId={current.id} />}
      <ConnectionLostBanner />
      <ErrorBanner error={!alerts.data && alerts.error} onRetry={() => void alerts.refetch()} />
      {current.topAlert?.severity === 'critical' && (
        <Button
          icon={Phone}
          label={t('common.callPerson', { name: shortName(current.name) })}
          onPress={() => dial(current.phone)}
        />
      )}
      {unescalated.map((group) => (
        <OpenAlertCard key={group.key} group={group} />
      ))}
      <CaregiverEscalations patientId={current.id} />
      <NotificationsBanner />
      <PatientReadings patient={current} ranges={record?.ranges} />
      <CaregiverPlan patientId={current.id} />
      <TrainingSummary />
      <NextAppointments patientId={current.id} count={1} />
      <LinkedPatients patients={patients} />
      {record && <CareTeam patient={record} />}
    </>
  );
}
