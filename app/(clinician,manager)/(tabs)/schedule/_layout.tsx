import { AppointmentPlaceholder } from '@/appointments/schedule/AppointmentPlaceholder';
import { ListDetailStack } from '@/navigation/ListDetailStack';
import { createStaffScreen } from '@/root/create-staff-screen';

const ScheduleScreen = createStaffScreen('ScheduleScreen');

export const unstable_settings = { anchor: 'index' };

export default function ScheduleLayout() {
  return <ListDetailStack list={<ScheduleScreen />} placeholder={<AppointmentPlaceholder />} />;
}
