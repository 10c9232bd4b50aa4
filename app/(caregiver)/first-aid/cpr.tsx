export { CprScreen as default } from '@/first-aid/CprScreen';
