import type { Appointment } from '@dilasa/core/appointments';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/ui';
import { AppointmentPill } from './AppointmentPill';
import { AppointmentView } from './AppointmentView';

interface AppointmentSheetProps {
  appointment: Appointment;
  onClose: () => void;
}

export function AppointmentSheet({ appointment, onClose }: AppointmentSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      above={<AppointmentPill appointment={appointment} />}
      title={t(`appointments.kind.${appointment.kind}`)}
      onClose={onClose}
    >
      <AppointmentView appointment={appointment} onJoin={onClose} />
    </Sheet>
  );
}
