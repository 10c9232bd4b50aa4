import { checkAdherence } from '../adherence/check';
import { remindOfCriticalAlerts } from '../alerts/reminders';
import { bookRoutineConsults } from '../appointments/routine';
import { keepAppointmentTimes } from '../appointments/timekeeping';
import { forgetExpiredCodes } from '../auth/codes';
import { forgetExpiredSessions } from '../auth/sessions';
import { pageUnanswered } from '../incidents/paging';
import { raiseOverdueCountdowns } from '../incidents/raise';
import { pushStrandedSos, sendStrandedSosSms } from '../notifications/stranded-sos';
import { orderRefills } from '../orders/refills';
import { judgeStepDays } from '../readings/step-days';
import { withoutTransaction } from '../work';
import type { Sweep } from './sweep';

/** Every server runs these twice a second. */
export const WATCHES: Sweep[] = [
  raiseOverdueCountdowns,
  pageUnanswered,
  pushStrandedSos,
  sendStrandedSosSms,
  remindOfCriticalAlerts,
];

/** One server runs each of these, by a cron line in UTC. */
export const SWEEPS: { name: string; cron: string; sweep: Sweep }[] = [
  { name: 'check_adherence', cron: '* * * * *', sweep: checkAdherence },
  { name: 'judge_step_days', cron: '* * * * *', sweep: judgeStepDays },
  { name: 'keep_appointment_times', cron: '* * * * *', sweep: keepAppointmentTimes },
  { name: 'book_routine_consults', cron: '* * * * *', sweep: bookRoutineConsults },
  { name: 'order_refills', cron: '* * * * *', sweep: orderRefills },
  {
    name: 'forget_expired_sign_ins',
    cron: '17 * * * *',
    async sweep(services) {
      await forgetExpiredCodes(withoutTransaction(services));
      await forgetExpiredSessions(withoutTransaction(services));
    },
  },
];
