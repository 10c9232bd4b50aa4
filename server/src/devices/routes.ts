import { devicesApi } from '@dilasa/core/devices';
import { roles } from '@dilasa/core/people';
import { desc, eq } from 'drizzle-orm';
import { inCircle } from '../access/policy';
import { only } from '../db/rows';
import { route } from '../http/route';
import { devices } from './tables';

export const deviceRoutes = [
  route(devicesApi.list, inCircle(roles), async ({ db }, { circle }) => ({
    items: await db
      .selectDistinctOn([devices.kind])
      .from(devices)
      .where(eq(devices.patientId, circle.patientId))
      .orderBy(devices.kind, desc(devices.pairedAt)),
    nextCursor: null,
  })),

  route(devicesApi.pair, inCircle(['patient']), ({ db, now }, { circle, body }) =>
    db
      .insert(devices)
      .values({ ...body, patientId: circle.patientId, pairedAt: now })
      .onConflictDoUpdate({
        target: [devices.patientId, devices.kind, devices.serial],
        set: { pairedAt: now },
      })
      .returning()
      .then(only),
  ),
];
