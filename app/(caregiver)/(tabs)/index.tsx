export { CaregiverHomeScreen as default } from '@/caregiver/CaregiverHomeScreen';
