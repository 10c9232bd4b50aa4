import { dayOf, eachDay, shiftDay, type Day } from '../time';
import { WEIGHT_GAIN } from './clinical-limits';

/**
 * For each weight, oldest first, how far it is above the lightest before it on the same day and the
 * three days before. Undefined where that is within the limit.
 */
export function rapidGains(weights: readonly { value: number; takenAt: string }[]) {
  const lightestOn = new Map<Day, number>();
  return weights.map(({ value, takenAt }) => {
    const day = dayOf(takenAt);
    lightestOn.set(day, Math.min(value, lightestOn.get(day) ?? value));
    const recentDays = eachDay(shiftDay(day, -WEIGHT_GAIN.days), day);
    const lightest = Math.min(...recentDays.flatMap((recent) => lightestOn.get(recent) ?? []));
    // In floating point, 64.4 - 62.4 is more than 2.
    const gain = Number((value - lightest).toFixed(2));
    return gain > WEIGHT_GAIN.kilograms ? gain : undefined;
  });
}
