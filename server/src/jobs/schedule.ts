import { checkAdherence } from '../adherence/check';
import { remindOfCriticalAlerts } from '../alerts/reminders';
import { bookRoutineConsults } from '../appointments/routine';
import { keepAppointmentTimes } from '../appointments/timekeeping';
import { forgetExpiredCodes } from '../auth/codes';
import { forgetExpiredSessions } from '../auth/sessions';
import { pageUnanswered } from '../incidents/paging';
import { raiseOverdueCountdowns } from '../incidents/raise';
import { retryOverduePushes, retrySosPushes } from '../notifications/unpushed';
import { orderRefills } from '../orders/refills';
import { judgeStepDays } from '../readings/step-days';
import { withoutTransaction } from '../work';
import type { Sweep } from './sweep';

/** Every server runs these four times a second. */
export const WATCHES: Sweep[] = [
  raiseOverdueCountdowns,
  pageUnanswered,
  retrySosPushes,
  remindOfCriticalAlerts,
];

/** One server runs each of these every minute. */
export const SWEEPS: Record<string, Sweep> = {
  retry_overdue_pushes: retryOverduePushes,
  check_adherence: checkAdherence,
  judge_step_days: judgeStepDays,
  keep_appointment_times: keepAppointmentTimes,
  book_routine_consults: bookRoutineConsults,
  order_refills: orderRefills,
  forget_expired_codes: (services) => forgetExpiredCodes(withoutTransaction(services)),
  forget_expired_sessions: (services) => forgetExpiredSessions(withoutTransaction(services)),
};
