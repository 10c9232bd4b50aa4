import { roles } from '@dilasa/core/people';
import { readingsApi } from '@dilasa/core/readings';
import { inCircle, ownerOf } from '../access/policy';
import { route } from '../http/route';
import { editReading, removeReading } from './correct';
import { listReadings } from './list';
import { receiveReadings } from './save';
import { readings } from './tables';

export const readingRoutes = [
  route(
    readingsApi.save,
    inCircle(['patient']),
    (_work, { circle, body }, services) => receiveReadings(services, circle, body.readings),
    { inTransaction: false },
  ),

  route(readingsApi.list, inCircle(roles), (work, { circle, query }) =>
    listReadings(work, circle.patientId, query),
  ),

  route(
    readingsApi.edit,
    inCircle(['patient'], ownerOf(readings)),
    (work, { params, body, ...access }) => editReading(work, access, params.id, body),
  ),

  route(
    readingsApi.remove,
    inCircle(['patient'], ownerOf(readings)),
    (work, { params, ...access }) => removeReading(work, access, params.id),
  ),
];
