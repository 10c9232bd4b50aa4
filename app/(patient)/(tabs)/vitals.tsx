export { VitalsScreen as default } from '@/history/VitalsScreen';
