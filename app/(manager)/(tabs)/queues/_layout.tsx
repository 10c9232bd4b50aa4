import { ListDetailStack } from '@/navigation/ListDetailStack';
import { QueuePlaceholder } from '@/queues/QueuePlaceholder';
import { createStaffScreen } from '@/root/create-staff-screen';

const QueuesScreen = createStaffScreen('QueuesScreen');

export const unstable_settings = { anchor: 'index' };

export default function QueuesLayout() {
  return <ListDetailStack list={<QueuesScreen />} placeholder={<QueuePlaceholder />} />;
}
