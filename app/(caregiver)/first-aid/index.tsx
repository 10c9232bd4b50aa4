export { FirstAidScreen as default } from '@/first-aid/FirstAidScreen';
