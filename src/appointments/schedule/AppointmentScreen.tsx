import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { openLink } from '@/notifications/links';
import { FamilyContacts } from '@/patients/FamilyContacts';
import { QueryView, Screen, ScreenHeader, useWide } from '@/ui';
import { AppointmentPill } from '../AppointmentPill';
import { AppointmentView } from '../AppointmentView';
import { useAppointment } from '../queries';

export function AppointmentScreen() {
  const { t } = useTranslation();
  const query = useAppointment(useLocalSearchParams<{ id: string }>().id);
  // Old data outlives a failed refresh, but not a change of care team.
  const data = query.error?.code === 'not_found' ? undefined : query.data;

  return (
    <Screen wide>
      <ScreenHeader
        back={!useWide()}
        eyebrow={data && t(`appointments.kind.${data.kind}`)}
        title={data?.patient.name ?? t('appointments.one')}
      />
      <QueryView query={{ ...query, data }}>
        {(appointment) => (
          <>
            <AppointmentPill appointment={appointment} />
            <AppointmentView appointment={appointment} />
            <FamilyContacts
              patient={appointment.patient}
              link={{
                label: t('appointments.schedule.openPatient'),
                onPress: () => openLink(`/patients/${appointment.patientId}`),
              }}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
