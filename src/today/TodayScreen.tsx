import { useDeferredValue } from 'react';
import { NextAppointments } from '@/appointments/NextAppointments';
import { OpenCallBanner } from '@/appointments/OpenCallBanner';
import { usePatient } from '@/patients/patient-query';
import { TodayTasks } from '@/plan/tasks/TodayTasks';
import { FallDetectionNote } from '@/readings/devices/FallDetectionNote';
import { LatestReadings } from '@/readings/LatestReadings';
import { UnsentReadings } from '@/readings/unsent/UnsentReadings';
import { useUser } from '@/session/store';
import { NotificationsBanner } from '@/settings/NotificationsBanner';
import { LocationInvitation } from '@/sos/LocationInvitation';
import { Screen } from '@/ui';
import { Greeting } from './Greeting';

export function TodayScreen() {
  const { id } = useUser();
  const { data: patient } = usePatient(id);
  // Content that starts off screen is added in a background render after the first frame.
  const isFirstRender = useDeferredValue(false, true);

  return (
    // The first screen has no entry animation, which the rest of startup would stall.
    <Screen urgent>
      <Greeting enrolledAt={patient?.enrolledAt} />
      <OpenCallBanner />
      <UnsentReadings />
      <NotificationsBanner />
      <LatestReadings />
      <TodayTasks />
      {!isFirstRender && (
        <>
          <NextAppointments patientId={id} count={1} />
          <LocationInvitation />
          <FallDetectionNote patientId={id} />
        </>
      )}
    </Screen>
  );
}
