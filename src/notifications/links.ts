import { isStaff, type Role } from '@dilasa/core/people';
import { router } from 'expo-router';

export const patientHref = (role: Role, patientId: string) =>
  isStaff(role) ? `/patients/${patientId}` : `/?patient=${patientId}`;

export const planHref = (role: Role, patientId: string) =>
  patientHref(role, patientId) + (isStaff(role) ? '?section=plan' : '');

export const incidentHref = (role: Role, { id, patientId }: { id: string; patientId: string }) =>
  isStaff(role) ? `/incidents/${id}` : `/emergency?patient=${patientId}`;

/** Puts a tab's list under its detail, or a tab first reached by a link would have no way to it. */
export const openLink = (href: string) => router.navigate(href, { withAnchor: true });

export const appointmentHref = (role: Role, id: string) =>
  isStaff(role) ? `/schedule/${id}` : '/care/appointments';

export const callHref = (roomName: string) => `/call/${roomName}`;
