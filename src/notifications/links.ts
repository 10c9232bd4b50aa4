import { isStaff, type Role } from '@dilasa/core/people';

export const patientHref = (role: Role, patientId: string) =>
  isStaff(role) ? `/patients/${patientId}` : `/?patient=${patientId}`;

export const incidentHref = (role: Role, { id, patientId }: { id: string; patientId: string }) =>
  isStaff(role) ? `/incidents/${id}` : `/emergency?patient=${patientId}`;
