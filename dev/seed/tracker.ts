import { randomUUID } from 'node:crypto';
import type { NewReading } from '@dilasa/core/readings';
import { before, dayOf, HOUR, momentOn, shiftDay } from '@dilasa/core/time';
import { saveReadings } from '@dilasa/server/readings/save';
import { seededRandom } from '../samples/random';
import { access, type Seed } from './seed';

const DAY_COUNT = 30;
const WALK_HOUR = 7;

function getMeanHeartRate(hour: number) {
  if (hour === WALK_HOUR) return 96;
  return hour < 6 || hour > 22 ? 58 : 72;
}

/** Gives Anil an hourly heart rate, which is dense enough for the server to downsample his chart. */
export const seedTracker: Seed = async (work) => {
  const { circle } = await access(work, 'anil', 'anil');
  const random = seededRandom('tracker');
  const lastSyncAt = before(work.now, HOUR);
  const readings: NewReading[] = [];

  for (let daysAgo = DAY_COUNT - 1; daysAgo >= 0; daysAgo--) {
    const day = shiftDay(dayOf(work.now), -daysAgo);
    for (let hour = 0; hour < 24; hour++) {
      const takenAt = momentOn(day, hour).toISOString();
      if (takenAt > lastSyncAt) break;
      const value = Math.round(random.around(getMeanHeartRate(hour), 7));
      readings.push({ id: randomUUID(), type: 'heart_rate', source: 'device', value, takenAt });
    }
  }
  await saveReadings(work, circle, readings);
};
