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

/** The tabs of the staff patient page. `name` is the section that the tab opens. */
export const TABS = [
  { name: 'vitals', label: 'patients.sections.vitals' },
  { name: 'prescriptions', label: 'prescriptions.title' },
  { name: 'plan', label: 'plan.tab' },
  { name: 'chat', label: 'chat.title' },
  { name: 'appointments', label: 'patients.sections.bookings' },
  { name: 'profile', label: 'patients.sections.profile' },
] as const;

/** Each `Content` takes `patient`. A link opens a section with `?section=name`. */
export const SECTIONS = [
  { tab: 'vitals', name: 'vitals', label: 'patients.sections.vitals', Content: VitalsSection },
  {
    tab: 'prescriptions',
    name: 'prescriptions',
    label: 'prescriptions.title',
    Content: PrescriptionsSection,
  },
  { tab: 'plan', name: 'plan', label: 'plan.carePlan', Content: PlanSection },
  { tab: 'plan', name: 'ranges', label: 'ranges.tab', Content: RangesSection },
  { tab: 'chat', name: 'chat', label: 'chat.title', Content: ChatSection },
  {
    tab: 'appointments',
    name: 'appointments',
    label: 'appointments.title',
    Content: AppointmentsSection,
  },
  { tab: 'appointments', name: 'orders', label: 'orders.title', Content: OrdersSection },
  { tab: 'profile', name: 'profile', label: 'patients.details', Content: ProfileSection },
  { tab: 'profile', name: 'people', label: 'patients.sections.people', Content: PeopleSection },
  { tab: 'profile', name: 'events', label: 'history.events.tab', Content: EventsSection },
] as const;
