import type { AuditEntry } from '@dilasa/core/audit';
import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import Pill from 'lucide-react-native/icons/pill';
import Siren from 'lucide-react-native/icons/siren';
import UserRound from 'lucide-react-native/icons/user-round';
import type { Glyph } from '@/ui';

export const ACTION_ICONS: Record<AuditEntry['action'], Glyph> = {
  patient_enrolled: UserRound,
  patient_changed: UserRound,
  ranges_changed: Activity,
  reading_edited: Activity,
  reading_deleted: Activity,
  alerts_acknowledged: Bell,
  alerts_resolved: Bell,
  goals_changed: ListChecks,
  prescription_added: Pill,
  prescription_changed: Pill,
  prescription_stopped: Pill,
  plan_item_added: ListChecks,
  plan_item_changed: ListChecks,
  plan_item_stopped: ListChecks,
  escalation_opened: Flag,
  escalation_closed: Flag,
  appointment_booked: CalendarDays,
  appointment_moved: CalendarDays,
  appointment_cancelled: CalendarDays,
  appointment_marked: CalendarDays,
  order_placed: Package,
  order_changed: Package,
  order_cancelled: Package,
  refill_set: Package,
  refill_stopped: Package,
  incident_taken: Siren,
  incident_closed: Siren,
  protocol_step_undone: Siren,
  emergency_access: KeyRound,
};
