import { reviewingRoles, type Alert } from '@dilasa/core/alerts';
import type { Severity } from '@dilasa/core/readings';
import { membersOf, type Circle } from '../access/circle';
import { notify } from '../notifications/notify';
import type { Work } from '../work';

export const recipientsOf = (circle: Circle, severity: Severity) =>
  membersOf(circle, severity === 'critical' ? [...reviewingRoles, 'caregiver'] : reviewingRoles);

export async function notifyOffRange(
  work: Work,
  circle: Circle,
  { id, vital, direction, severity, value, diastolic, gain }: Alert,
  { reminder }: { reminder: boolean },
): Promise<void> {
  if (!vital || !direction) throw new Error('An off-range alert names its vital and direction');
  const { patientId, patientName } = circle;
  const facts = { alertId: id, vital, direction, severity, value, diastolic, gain, reminder };
  await notify(
    work,
    recipientsOf(circle, severity),
    { kind: 'off_range', patientId, patientName, ...facts },
    { bySms: severity === 'critical' },
  );
}
