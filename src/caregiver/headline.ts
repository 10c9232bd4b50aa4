import type { AlertGroup } from '@dilasa/core/alerts';
import type { PatientSummary } from '@dilasa/core/patients';
import { overviewOf } from '@dilasa/core/readings';
import type { Moment } from '@dilasa/core/time';
import type { TFunction } from 'i18next';
import { standingOffScale } from '@/alerts/off-scale';
import { shortName } from '@/i18n/names';

/** How the patient is, in one sentence that reassures only when fresh readings bear it out. */
export function headlineOf(
  t: TFunction,
  patient: PatientSummary,
  groups: readonly AlertGroup[],
  now: Moment,
): string {
  const { topAlert, status } = patient;
  const name = shortName(patient.name);
  const overview = overviewOf(patient.latest, now);
  const outside = overview.state === 'out_of_range' ? overview : undefined;

  if (topAlert?.kind === 'sos') return t('caregiver.headline.sos', { name });
  const signs = [topAlert, outside?.finding, standingOffScale(patient)];
  if (signs.some((sign) => sign?.severity === 'critical')) {
    return t('caregiver.headline.critical', { name });
  }
  if (topAlert?.kind === 'off_range' || overview.state === 'out_of_range') {
    const unseen = groups.filter(({ waitingCount }) => waitingCount > 0);
    const toWatch = new Set([
      ...unseen.flatMap(({ latest }) => latest.vital ?? []),
      ...(outside?.vitals ?? []),
    ]);
    return t('caregiver.headline.toWatch', { name, count: Math.max(toWatch.size, 1) });
  }
  if (status !== 'active') return t(`caregiver.headline.${status}`, { name });
  if (topAlert) return t('caregiver.headline.missedPlan', { name });
  if (overview.state === 'silent') {
    return t('caregiver.headline.silent', { name, count: overview.days });
  }
  return t(`caregiver.headline.${overview.state}`, { name });
}
