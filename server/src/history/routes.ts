import { historyApi } from '@dilasa/core/history';
import { roles } from '@dilasa/core/people';
import { inCircle } from '../access/policy';
import { route } from '../http/route';
import { loadHistory } from './load';

export const historyRoutes = [
  route(historyApi.get, inCircle(roles), (work, { circle, query }) =>
    loadHistory(work, circle, query.vital, query.days),
  ),
];
