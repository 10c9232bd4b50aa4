export { RecordThreadScreen as default } from '@/chat/StaffThreadScreen';
