import { InboxScreen } from '@/chat/InboxScreen';
import { ThreadPlaceholder } from '@/chat/ThreadPlaceholder';
import { ListDetailStack } from '@/navigation/ListDetailStack';

export const unstable_settings = { anchor: 'index' };

export default function MessagesLayout() {
  return <ListDetailStack list={<InboxScreen />} placeholder={<ThreadPlaceholder />} />;
}
