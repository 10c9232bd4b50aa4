import { ease, steady } from '../../motion';

/** One run of the monitor: the cuff swells as the pressure climbs, then the result shows. */
export function measurement(since: number, systolic: number, diastolic: number) {
  const pressure = (systolic + 35) * steady(since, 0, 1.2) - 35 * steady(since, 1.2, 1);
  const done = since > 2.2;
  return {
    done,
    slack: ease(since, 0, 1.2) - ease(since, 1.2, 1.2),
    display: done ? { systolic, diastolic } : { systolic: Math.round(pressure) },
  };
}
