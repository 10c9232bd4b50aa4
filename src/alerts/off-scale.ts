import type { PatientSummary } from '@dilasa/core/patients';

/**
 * A report of a device off its scale that no newer reading has replaced. It leaves no reading, so
 * the latest vitals alone would pass for in range. A correction has its reading's own `takenAt`.
 */
export const standingOffScale = ({ offScaleAlerts, latest }: PatientSummary) =>
  offScaleAlerts.find(({ vital, takenAt }) => vital && takenAt >= (latest[vital]?.takenAt ?? ''));
