export { PatientChatScreen as default } from '@/chat/PatientChatScreen';
