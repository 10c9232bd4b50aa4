import { AppointmentsSection } from '@/appointments/AppointmentsSection';
import { ChatSection } from '@/chat/ChatSection';
import { EventsSection } from '@/history/events/EventsSection';
import { OrdersSection } from '@/orders/OrdersSection';
import { PlanSection } from '@/plan/staff/PlanSection';
import { PrescriptionsSection } from '@/prescriptions/PrescriptionsSection';
import { RangesSection } from '@/ranges/RangesSection';
import { PeopleSection } from './PeopleSection';
import { ProfileSection } from './ProfileSection';
import { VitalsSection } from './VitalsSection';

/** The tabs of a patient's page. Each takes `patient`, and opens from a link as `?section=name`. */
export const SECTIONS = [
  { name: 'vitals', label: 'patients.sections.vitals', Content: VitalsSection },
  { name: 'ranges', label: 'ranges.tab', Content: RangesSection },
  { name: 'prescriptions', label: 'prescriptions.title', Content: PrescriptionsSection },
  { name: 'plan', label: 'plan.tab', Content: PlanSection },
  { name: 'chat', label: 'chat.title', Content: ChatSection },
  { name: 'appointments', label: 'appointments.title', Content: AppointmentsSection },
  { name: 'orders', label: 'orders.title', Content: OrdersSection },
  { name: 'events', label: 'history.events.tab', Content: EventsSection },
  { name: 'profile', label: 'patients.sections.profile', Content: ProfileSection },
  { name: 'people', label: 'patients.sections.people', Content: PeopleSection },
] as const;
