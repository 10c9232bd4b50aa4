// The entry of the staff chunk. Import it only through `createStaffScreen`: a static import would
// move these screens into the bundle that patients download.
export { AlertsScreen } from '@/alerts/AlertsScreen';
export { AppointmentScreen } from '@/appointments/schedule/AppointmentScreen';
export { ScheduleScreen } from '@/appointments/schedule/ScheduleScreen';
export { AuditTrailScreen } from '@/audit/AuditTrailScreen';
export { InboxScreen } from '@/chat/InboxScreen';
export { InboxThreadScreen, RecordThreadScreen } from '@/chat/StaffThreadScreen';
export { EditPatientScreen } from '@/enrolment/EditPatientScreen';
export { EnrolScreen } from '@/enrolment/EnrolScreen';
export { EscalationScreen } from '@/escalations/EscalationScreen';
export { IncidentBoard } from '@/incidents/IncidentBoard';
export { IncidentScreen } from '@/incidents/IncidentScreen';
export { RecordOrderScreen } from '@/orders/detail/RecordOrderScreen';
export { PatientScreen } from '@/patients/page/PatientScreen';
export { PatientListScreen } from '@/patients/PatientListScreen';
export { QueuesScreen } from '@/queues/QueuesScreen';
export { StaffScreen } from '@/staff/StaffScreen';
export { VitalsPanel } from '@/video/VitalsPanel';
