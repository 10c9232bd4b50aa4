export { CaregiverAlertsScreen as default } from '@/caregiver/CaregiverAlertsScreen';
