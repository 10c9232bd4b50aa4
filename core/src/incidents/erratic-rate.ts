import { ERRATIC_RATE, sideOf, type Direction, type Reading } from '../readings';
import { elapsed, type Moment } from '../time';

type HeartRate = Pick<Reading, 'value' | 'source' | 'takenAt'>;

/** The patient's last erratic-rate incident, once cancelled or closed. */
export interface EndedSpell {
  endedAt: string;
  direction: Direction;
}

export const erraticSide = (heartRate: number) => sideOf(ERRATIC_RATE.steady, heartRate);

function countsAfter(spell: EndedSpell, { value, source, takenAt }: HeartRate): boolean {
  const resting = source === 'device' && erraticSide(value) === spell.direction;
  return elapsed(spell.endedAt, takenAt) > (resting ? ERRATIC_RATE.rest : 0);
}

/** The direction of the newest reading, if these distinct heart rates call for a countdown now. */
export function erraticSpell(
  heartRates: readonly HeartRate[],
  now: Moment,
  lastSpell?: EndedSpell,
): Direction | null {
  const newestFirst = heartRates
    .filter((rate) => erraticSide(rate.value) && (!lastSpell || countsAfter(lastSpell, rate)))
    .sort((a, b) => elapsed(a.takenAt, b.takenAt));
  const newest = newestFirst[0];
  const oldest = newestFirst[ERRATIC_RATE.readings - 1];
  if (!newest || !oldest) return null;

  const isClose = elapsed(oldest.takenAt, newest.takenAt) <= ERRATIC_RATE.window;
  const isFresh = elapsed(newest.takenAt, now) < ERRATIC_RATE.window;
  return isClose && isFresh ? erraticSide(newest.value) : null;
}
