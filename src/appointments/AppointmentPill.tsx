import { isCall, wasOneSided, type Appointment } from '@dilasa/core/appointments';
import { isStaff, type Role } from '@dilasa/core/people';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/session/store';
import { StatusPill } from '@/ui';

const LOOKS = {
  scheduled: { tone: 'accent', icon: CalendarCheck },
  live: { tone: 'good', icon: Video },
  done: { tone: 'good', icon: Check },
  missed: { tone: 'warning', icon: CalendarX },
  cancelled: { tone: 'muted', icon: X },
  oneSided: { tone: 'warning', icon: UserRoundX },
  unmarked: { tone: 'warning', icon: Hourglass },
  outOfHours: { tone: 'warning', icon: Moon },
} as const;

function standingOf(appointment: Appointment, viewer: Role): keyof typeof LOOKS {
  const { status, needsFollowUp } = appointment;
  if (status === 'scheduled' && needsFollowUp && isStaff(viewer)) {
    return isCall(appointment) ? 'outOfHours' : 'unmarked';
  }
  return wasOneSided(appointment) ? 'oneSided' : status;
}

export function AppointmentPill({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const standing = standingOf(appointment, useUser().role);
  return <StatusPill {...LOOKS[standing]} label={t(`appointments.status.${standing}`)} />;
}
