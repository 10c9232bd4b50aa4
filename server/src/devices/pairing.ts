import type { Device } from '@dilasa/core/devices';
import { desc, eq } from 'drizzle-orm';
import { announceChange, type Circle } from '../access/circle';
import type { Db } from '../db/database';
import { only } from '../db/rows';
import type { Work } from '../work';
import { devices } from './tables';

/** A newer device replaces an older one of its kind, which unpairing does not bring back. */
export async function pairedDevices(db: Db, patientId: string): Promise<Device[]> {
  const newest = await db
    .selectDistinctOn([devices.kind])
    .from(devices)
    .where(eq(devices.patientId, patientId))
    .orderBy(devices.kind, desc(devices.pairedAt));
  return newest.filter(({ unpairedAt }) => !unpairedAt);
}

export async function pairDevice(
  work: Work,
  circle: Circle,
  device: Pick<Device, 'kind' | 'serial'>,
) {
  const paired = await work.db
    .insert(devices)
    .values({ ...device, patientId: circle.patientId, pairedAt: work.now })
    .onConflictDoUpdate({
      target: [devices.patientId, devices.kind, devices.serial],
      set: { pairedAt: work.now, unpairedAt: null },
    })
    .returning();
  announceChange(work, circle, 'patient');
  return only(paired);
}

/** The row stays, since stored and queued readings name it. */
export async function unpairDevice(work: Work, circle: Circle, id: string) {
  const unpaired = await work.db
    .update(devices)
    .set({ unpairedAt: work.now })
    .where(eq(devices.id, id))
    .returning();
  announceChange(work, circle, 'patient');
  return only(unpaired);
}
