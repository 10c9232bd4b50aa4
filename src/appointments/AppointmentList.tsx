import type { Appointment } from '@dilasa/core/appointments';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/ui';
import { AppointmentRow } from './AppointmentRow';

export function AppointmentList({ appointments }: { appointments: readonly Appointment[] }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {appointments.map((appointment) => (
        <AppointmentRow key={appointment.id} appointment={appointment} />
      ))}
      {appointments.length === 0 && (
        <Row
          icon={CalendarDays}
          tone="muted"
          title={t('appointments.none.title')}
          detail={t('appointments.none.detail')}
        />
      )}
    </RowGroup>
  );
}
