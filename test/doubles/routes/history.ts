import { auditApi } from '@dilasa/core/audit';
import { ecgApi } from '@dilasa/core/ecg';
import { historyApi } from '@dilasa/core/history';
import { targetOf } from '@dilasa/core/readings';
import { dayOf, shiftDay } from '@dilasa/core/time';
import { onePage, route } from '../route';

/** Charts, ECG strips and the audit trail are always empty. */
export const historyRoutes = [
  route(historyApi.get, ({ ranges }, { query: { vital, days } }) => ({
    vital,
    firstDay: shiftDay(dayOf(Date.now()), 1 - days),
    lastDay: dayOf(Date.now()),
    target: targetOf(vital, ranges),
    points: [],
    thinned: false,
    count: 0,
    inRange: 0,
    average: null,
  })),

  route(ecgApi.list, () => onePage([])),

  route(auditApi.list, () => onePage([])),
];
