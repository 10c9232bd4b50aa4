export { PracticeScreen as default } from '@/first-aid/PracticeScreen';
