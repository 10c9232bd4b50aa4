import { ThreadPlaceholder } from '@/chat/ThreadPlaceholder';
import { ListDetailStack } from '@/navigation/ListDetailStack';
import { createStaffScreen } from '@/root/create-staff-screen';

const InboxScreen = createStaffScreen('InboxScreen');

export const unstable_settings = { anchor: 'index' };

export default function MessagesLayout() {
  return <ListDetailStack list={<InboxScreen />} placeholder={<ThreadPlaceholder />} />;
}
