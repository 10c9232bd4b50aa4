export { AppointmentScreen as default } from '@/appointments/schedule/AppointmentScreen';
