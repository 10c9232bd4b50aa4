import { useTranslation } from 'react-i18next';
import { NextAppointments } from '@/appointments/NextAppointments';
import { MyThreadSection } from '@/chat/MyThreadSection';
import { MyOrders } from '@/orders/MyOrders';
import { useOwnRecord } from '@/readings/own-record';
import { QueryView, Screen, ScreenHeader } from '@/ui';
import { MyCareTeam } from './MyCareTeam';

export function CareScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader eyebrow={t('care.eyebrow')} title={t('care.title')} />
      <QueryView query={useOwnRecord()}>
        {(patient) => (
          <>
            <MyThreadSection patientId={patient.id} />
            <NextAppointments patientId={patient.id} count={3} />
            <MyOrders patient={patient} />
            <MyCareTeam patient={patient} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
