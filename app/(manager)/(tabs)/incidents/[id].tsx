export { IncidentScreen as default } from '@/incidents/IncidentScreen';
