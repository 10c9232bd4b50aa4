import { ecgApi } from '@dilasa/core/ecg';
import { inCircle, ownerOf } from '../access/policy';
import { route } from '../http/route';
import { readings } from '../readings/tables';
import { attachStrip, listStrips, loadTrace } from './strips';
import { ecgStrips } from './tables';

export const ecgRoutes = [
  route(ecgApi.attach, inCircle(['patient'], ownerOf(readings)), (work, { circle, params, body }) =>
    attachStrip(work, circle, params.id, body),
  ),

  route(ecgApi.list, inCircle(['cardiologist']), ({ db }, { circle, query }) =>
    listStrips(db, circle.patientId, query.cursor),
  ),

  route(ecgApi.trace, inCircle(['cardiologist'], ownerOf(ecgStrips)), ({ db }, { params }) =>
    loadTrace(db, params.id),
  ),
];
