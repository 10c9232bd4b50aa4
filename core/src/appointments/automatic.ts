import type { Alert } from '../alerts';
import type { RiskLevel } from '../patients';
import { after, dayOf, daysBetween, eachDay, HOUR, shiftDay, type Day, type Moment } from '../time';
import {
  isFree,
  listStartTimes,
  slotAt,
  WAKING_HOURS,
  WORKING_HOURS,
  type Hours,
  type Slot,
} from './slots';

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

/** The best free slot before `deadline` for the consult after an alert. Night is the last resort. */
export function findAlertConsultSlot(deadline: string, now: string, booked: readonly Slot[]) {
  const earliest = Date.parse(now) + ALERT_CONSULT.notice;
  const latest = Date.parse(deadline);
  const days = eachDay(dayOf(now), dayOf(deadline));
  const startTimes = [WORKING_HOURS, WAKING_HOURS, ANY_HOUR]
    .flatMap((hours) => days.flatMap((day) => listStartTimes(day, hours, CONSULT_MINUTES)))
    .filter((startTime) => startTime >= earliest && startTime <= latest);

  for (const startTime of new Set(startTimes)) {
    const slot = slotAt(startTime, CONSULT_MINUTES);
    if (isFree(slot, booked)) return slot;
  }
  return undefined;
}
