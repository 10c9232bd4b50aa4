import type { Alert } from '../alerts';
import type { RiskLevel } from '../patients';
import { after, dayOf, daysBetween, eachDay, HOUR, shiftDay, type Day, type Moment } from '../time';
import { slotsOn, WAKING_HOURS, WORKING_HOURS, type Hours, type Slot } from './slots';

export const CONSULT_MINUTES = 15;

const ROUTINE_EVERY_DAYS = 30;
/** A routine consult keeps to its date, however late a full diary makes it. */
export const ROUTINE_HOURS: Hours = { from: WORKING_HOURS.from, to: 24 };

const ALERT_CONSULT = { within: 48 * HOUR, notice: HOUR };
const ANY_HOUR: Hours = { from: 0, to: 24 };

/** The first of day 30, 60 and so on that is still to come and has not had its consult booked. */
export function nextRoutineDay(enrolledAt: Moment, today: Day, used: readonly (Day | null)[]): Day {
  const enrolledOn = dayOf(enrolledAt);
  const periodsOver = Math.floor(daysBetween(enrolledOn, today) / ROUTINE_EVERY_DAYS);
  let day = shiftDay(enrolledOn, (periodsOver + 1) * ROUTINE_EVERY_DAYS);
  while (used.includes(day)) day = shiftDay(day, ROUTINE_EVERY_DAYS);
  return day;
}

export const isHighRiskAlert = (alert: Pick<Alert, 'kind' | 'severity'>, riskLevel: RiskLevel) =>
  alert.severity === 'critical' || (alert.kind === 'off_range' && riskLevel === 'high');

export const alertConsultDeadline = (alertedAt: Moment) => after(alertedAt, ALERT_CONSULT.within);

/** Where the consult after a high-risk alert may go, best first. The night is the last resort. */
export function alertConsultSlots(deadline: string, now: Moment): Slot[] {
  const earliest = after(now, ALERT_CONSULT.notice);
  const days = eachDay(dayOf(now), dayOf(deadline));
  return [WORKING_HOURS, WAKING_HOURS, ANY_HOUR]
    .flatMap((hours) => days.flatMap((day) => slotsOn(day, hours, CONSULT_MINUTES)))
    .filter(({ startAt }) => startAt >= earliest && startAt <= deadline);
}
