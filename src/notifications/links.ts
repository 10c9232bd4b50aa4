import { isStaff, type Role } from '@dilasa/core/people';
import { router } from 'expo-router';

export const patientHref = (role: Role, patientId: string) =>
  isStaff(role) ? `/patients/${patientId}` : `/?patient=${patientId}`;

export const planHref = (role: Role, patientId: string) =>
  patientHref(role, patientId) + (isStaff(role) ? '?section=plan' : '');

export const incidentHref = (role: Role, { id, patientId }: { id: string; patientId: string }) =>
  isStaff(role) ? `/incidents/${id}` : `/emergency?patient=${patientId}`;

export const openLink = (href: string) => router.navigate(href);

export const appointmentHref = (role: Role, id: string) =>
  isStaff(role) ? `/schedule/${id}` : '/care/appointments';

export const callHref = (roomName: string) => `/call/${roomName}`;
