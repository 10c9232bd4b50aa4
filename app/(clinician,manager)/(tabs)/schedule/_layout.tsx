import { AppointmentPlaceholder } from '@/appointments/schedule/AppointmentPlaceholder';
import { ScheduleScreen } from '@/appointments/schedule/ScheduleScreen';
import { ListDetailStack } from '@/navigation/ListDetailStack';

export const unstable_settings = { anchor: 'index' };

export default function ScheduleLayout() {
  return <ListDetailStack list={<ScheduleScreen />} placeholder={<AppointmentPlaceholder />} />;
}
