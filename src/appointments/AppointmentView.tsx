import type { Appointment } from '@dilasa/core/appointments';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { useUser } from '@/session/store';
import { Avatar, Banner, Row, RowGroup } from '@/ui';
import { Attendance } from './Attendance';
import { ManagerActions } from './booking/ManagerActions';
import { JoinButton } from './JoinButton';

const ORIGIN_LOOKS = {
  routine: { icon: Repeat, tone: 'accent' },
  alert: { icon: Bell, tone: 'warning' },
} as const;

interface AppointmentViewProps {
  appointment: Appointment;
  onJoin?: () => void;
}

/** All about one appointment, with what the viewer's role may do to it. */
export function AppointmentView({ appointment, onJoin }: AppointmentViewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const viewer = useUser();
  const { startAt, durationMin, host, origin, note } = appointment;

  return (
    <>
      <RowGroup>
        <Row
          icon={CalendarClock}
          title={`${format.weekdayDate(startAt)}, ${format.time(startAt)}`}
          detail={t('format.minutes', { count: durationMin })}
        />
        {host && host.id !== viewer.id && (
          <Row
            leading={<Avatar name={host.name} />}
            title={host.name}
            detail={t(`common.roles.${host.role}`)}
          />
        )}
        {origin !== 'by_hand' && (
          <Row
            {...ORIGIN_LOOKS[origin]}
            title={t(`appointments.origin.${origin}.title`)}
            detail={t(`appointments.origin.${origin}.detail`)}
          />
        )}
      </RowGroup>
      {note ? (
        <Banner tone="accent" icon={StickyNote} title={t('appointments.note')} message={note} />
      ) : null}
      <JoinButton appointment={appointment} onJoin={onJoin} />
      <Attendance call={appointment} />
      {viewer.role === 'care_manager' && (
        <ManagerActions key={appointment.id} appointment={appointment} />
      )}
    </>
  );
}
