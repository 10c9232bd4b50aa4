import type { AlertGroup } from '@dilasa/core/alerts';
import type { PatientSummary } from '@dilasa/core/patients';

/**
 * An unresolved report of a device off its scale that no newer reading has replaced. It leaves no
 * reading, so the latest vitals alone would pass for in range.
 */
export const standingOffScale = (patient: PatientSummary, groups: readonly AlertGroup[]) =>
  groups.find(
    ({ latest: { patientId, vital, value, takenAt } }) =>
      patientId === patient.id &&
      vital !== null &&
      value === null &&
      takenAt > (patient.latest[vital]?.takenAt ?? ''),
  )?.latest;
