import { devicesApi } from '@dilasa/core/devices';
import { roles } from '@dilasa/core/people';
import { inCircle, ownerOf } from '../access/policy';
import { route } from '../http/route';
import { pairDevice, pairedDevices, unpairDevice } from './pairing';
import { devices } from './tables';

export const deviceRoutes = [
  route(devicesApi.list, inCircle(roles), async ({ db }, { circle }) => ({
    items: await pairedDevices(db, circle.patientId),
    nextCursor: null,
  })),

  route(devicesApi.pair, inCircle(['patient']), (work, { circle, body }) =>
    pairDevice(work, circle, body),
  ),

  route(devicesApi.unpair, inCircle(['patient'], ownerOf(devices)), (work, { circle, params }) =>
    unpairDevice(work, circle, params.id),
  ),
];
