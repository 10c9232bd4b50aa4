export { EscalationScreen as default } from '@/escalations/EscalationScreen';
