export { CaregiverEmergencyScreen as default } from '@/incidents/CaregiverEmergencyScreen';
