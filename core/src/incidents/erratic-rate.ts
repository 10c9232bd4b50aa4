import { ERRATIC_RATE, sideOf, type Direction, type Reading } from '../readings';
import { elapsed, type Moment } from '../time';

type HeartRate = Pick<Reading, 'value' | 'source' | 'takenAt' | 'receivedAt'>;

/** A run of erratic heart rates, named by its newest reading. */
export interface Spell {
  direction: Direction;
  takenAt: string;
}

/** A spell whose incident was cancelled or closed. */
interface EndedSpell extends Partial<Spell> {
  takenAt: string;
  endedAt: string;
}

export const erraticSide = (heartRate: number) => sideOf(ERRATIC_RATE.steady, heartRate);

function countsAfter(spell: EndedSpell, rate: HeartRate): boolean {
  if (rate.source === 'device' && erraticSide(rate.value) === spell.direction) {
    return elapsed(spell.endedAt, rate.takenAt) > ERRATIC_RATE.rest;
  }
  return rate.receivedAt >= spell.endedAt && rate.takenAt > spell.takenAt;
}

/** The spell among these distinct heart rates that calls for a countdown now, if there is one. */
export function erraticSpell(
  heartRates: readonly HeartRate[],
  now: Moment,
  lastSpell?: EndedSpell,
): Spell | null {
  const newestFirst = heartRates
    .filter((rate) => !lastSpell || countsAfter(lastSpell, rate))
    .flatMap(({ value, takenAt }) => {
      const direction = erraticSide(value);
      return direction ? [{ direction, takenAt }] : [];
    })
    .sort((a, b) => elapsed(a.takenAt, b.takenAt));

  // Readings can arrive in one batch, so the matching run need not end at the newest of them.
  const hasMatchingRun = newestFirst.some((last, index) => {
    const first = newestFirst[index + ERRATIC_RATE.readings - 1];
    const isClose = first && elapsed(first.takenAt, last.takenAt) <= ERRATIC_RATE.window;
    return isClose && elapsed(last.takenAt, now) < ERRATIC_RATE.window;
  });
  const [newest = null] = newestFirst;
  return hasMatchingRun ? newest : null;
}
