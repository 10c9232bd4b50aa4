export { AuditTrailScreen as default } from '@/audit/AuditTrailScreen';
