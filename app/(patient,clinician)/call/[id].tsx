export { CallScreen as default } from '@/video/CallScreen';
