import { randomUUID } from 'node:crypto';
import { before, DAY, dayOf, momentOn } from '@dilasa/core/time';
import { pairDevice } from '@dilasa/server/devices/pairing';
import { attachStrip } from '@dilasa/server/ecg/strips';
import { saveReadings } from '@dilasa/server/readings/save';
import { serialOf } from '../samples/devices';
import recordedStrip from '../samples/ecg-strip.json';
import { access, at, type Seed } from './seed';

const RECORDED_RATE = 74;
const DAYS_AGO = [16, 2];

export const seedEcg: Seed = async (work) => {
  for (const patient of ['ramesh', 'joseph', 'farida'] as const) {
    const { circle } = await access(work, patient, patient);
    const device = await pairDevice(at(work, before(work.now, 30 * DAY)), circle, {
      kind: 'ecg',
      serial: serialOf('ecg'),
    });
    for (const days of DAYS_AGO) {
      const then = at(work, momentOn(dayOf(before(work.now, days * DAY)), 10, 15));
      const id = randomUUID();
      const origin = { source: 'device', deviceId: device.id, takenAt: then.now } as const;
      await saveReadings(then, circle, [
        { id, type: 'heart_rate', value: RECORDED_RATE, ...origin },
      ]);
      await attachStrip(then, circle, id, recordedStrip);
    }
  }
};
