export { EditPatientScreen as default } from '@/enrolment/EditPatientScreen';
