export { PatientScreen as default } from '@/patients/page/PatientScreen';
