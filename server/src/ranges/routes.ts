import { roles } from '@dilasa/core/people';
import { rangesApi } from '@dilasa/core/ranges';
import { inCircle, patientInPath } from '../access/policy';
import { route } from '../http/route';
import { changeRanges } from './change';
import { listOwnRanges } from './list';

export const rangeRoutes = [
  route(rangesApi.list, inCircle(roles, patientInPath), ({ db }, { circle }) =>
    listOwnRanges(db, circle.patientId),
  ),

  route(
    rangesApi.change,
    inCircle(['cardiologist'], patientInPath),
    async (work, { body, ...access }) => {
      await changeRanges(work, access, body);
      return listOwnRanges(work.db, access.circle.patientId);
    },
  ),
];
