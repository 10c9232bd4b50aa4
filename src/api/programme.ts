import { DEFAULT_AMBULANCE_NUMBER, programmeApi } from '@dilasa/core/programme';
import { MINUTE } from '@dilasa/core/time';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { onDevice } from '@/platform/on-device';
import { call } from './call';

const rememberedSchema = z.object({
  ambulanceNumber: z.string(),
  /** Milliseconds to add to the phone's clock to get the server's. */
  clockOffset: z.number(),
});

interface Programme extends z.infer<typeof rememberedSchema> {
  /** `launchTime()` as it was when the offset was learned. Null until then, in each launch. */
  confirmedLaunchTime: number | null;
}

const defaults = (): Programme => ({
  ambulanceNumber: DEFAULT_AMBULANCE_NUMBER,
  clockOffset: 0,
  confirmedLaunchTime: null,
});

/** What the server last said of itself, remembered for when it cannot be reached. */
export const useProgramme = create<Programme>()(
  persist(defaults, onDevice<Programme>('programme', rememberedSchema)),
);

export const useAmbulanceNumber = () => useProgramme((state) => state.ambulanceNumber);

/** Constant unless the phone's clock is set, or the phone sleeps. */
const launchTime = () => Date.now() - performance.now();

/** The offset was learned in this launch, and the phone's clock has not jumped since. */
export function isClockConfirmed(): boolean {
  const { confirmedLaunchTime } = useProgramme.getState();
  return confirmedLaunchTime !== null && Math.abs(launchTime() - confirmedLaunchTime) < MINUTE;
}

export async function refreshProgramme() {
  const askedAt = Date.now();
  const { ambulanceNumber, now } = await call(programmeApi.get);
  const serverTime = Date.parse(now);
  // The server read its clock at some moment of the call, so a slow call is no sign of an offset.
  const phoneTime = Math.min(Math.max(serverTime, askedAt), Date.now());
  useProgramme.setState({
    ambulanceNumber,
    clockOffset: serverTime - phoneTime,
    confirmedLaunchTime: launchTime(),
  });
}
