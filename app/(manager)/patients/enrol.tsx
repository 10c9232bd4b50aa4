export { EnrolScreen as default } from '@/enrolment/EnrolScreen';
