import { instantSchema } from '@dilasa/core/api';
import { after, dayOf, SECOND, type Moment } from '@dilasa/core/time';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { isClockConfirmed, refreshProgramme, useProgramme } from './programme';

/** The server's time in milliseconds, as well as the phone knows it. */
export const serverNow = () => Date.now() + useProgramme.getState().clockOffset;

/** A moment read off the phone's clock, as an instant on the server's. */
export const toServerTime = (phoneTime: Moment) =>
  after(phoneTime, useProgramme.getState().clockOffset);

/** `serverNow()`, renewed at an interval. */
export function useNow(interval = 15 * SECOND): number {
  const clockOffset = useProgramme((state) => state.clockOffset);
  const [phoneTime, setPhoneTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), interval);
    return () => clearInterval(timer);
  }, [interval]);
  return phoneTime + clockOffset;
}

/** The programme's day, whatever zone or time the phone is set to. */
export const useToday = () => dayOf(useNow());

export const stampSchema = z.object({
  at: instantSchema,
  /** The clock offset within `at`, while the server has not confirmed it. */
  assumedOffset: z.number().optional(),
});
export type Stamp = z.infer<typeof stampSchema>;

/** Stamps a moment of the phone's clock, so that it can be corrected once the server is reached. */
export function stamp(phoneTime: Moment = Date.now()): Stamp {
  const at = toServerTime(phoneTime);
  return isClockConfirmed() ? { at } : { at, assumedOffset: useProgramme.getState().clockOffset };
}

/** The true time of a stamp. Asks the server when the offset is in doubt, and so may reject. */
export async function confirmStamp({ at, assumedOffset }: Stamp): Promise<Stamp> {
  if (assumedOffset === undefined) return { at };
  if (!isClockConfirmed()) await refreshProgramme();
  const phoneTime = Date.parse(at) - assumedOffset;
  if (phoneTime <= Date.now()) return { at: toServerTime(phoneTime) };
  // The clock has been put back since, so its present offset says nothing of the stamp.
  return { at: new Date(Math.min(Date.parse(at), serverNow())).toISOString() };
}
