export { InboxThreadScreen as default } from '@/chat/StaffThreadScreen';
