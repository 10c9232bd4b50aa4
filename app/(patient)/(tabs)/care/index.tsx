export { CareScreen as default } from '@/care/CareScreen';
