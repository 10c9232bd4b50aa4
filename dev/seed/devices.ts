import { before, DAY } from '@dilasa/core/time';
import { devices } from '@dilasa/server/devices/tables';
import { serialOf } from '../samples/devices';
import { HISTORY_DAYS } from '../samples/history';
import { patientKeys } from '../samples/people';
import { sampleUser, type Seed } from './seed';

/** Everyone wears a tracker. The other devices are left for you to pair. */
export const seedDevices: Seed = async (work) => {
  for (const key of patientKeys) {
    await work.db.insert(devices).values({
      patientId: (await sampleUser(work, key)).id,
      kind: 'tracker',
      serial: serialOf('tracker'),
      pairedAt: before(work.now, HISTORY_DAYS * DAY),
    });
  }
};
