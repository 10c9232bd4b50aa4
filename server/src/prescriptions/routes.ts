import { roles } from '@dilasa/core/people';
import { prescriptionsApi } from '@dilasa/core/prescriptions';
import { inCircle, ownerOf } from '../access/policy';
import { route } from '../http/route';
import { listPrescriptions } from './list';
import { changeDirections, prescribe, stopPrescription } from './prescribe';
import { prescriptions } from './tables';

const itsCardiologist = inCircle(['cardiologist'], ownerOf(prescriptions));

export const prescriptionRoutes = [
  route(prescriptionsApi.list, inCircle(roles), (work, { circle, query }) =>
    listPrescriptions(work, circle.patientId, query),
  ),

  route(prescriptionsApi.add, inCircle(['cardiologist']), (work, { body, ...access }) =>
    prescribe(work, access, body),
  ),

  route(prescriptionsApi.change, itsCardiologist, (work, { params, body, ...access }) =>
    changeDirections(work, access, params.id, body),
  ),

  route(prescriptionsApi.stop, itsCardiologist, (work, { params, ...access }) =>
    stopPrescription(work, access, params.id),
  ),
];
