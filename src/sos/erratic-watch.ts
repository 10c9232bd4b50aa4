import { erraticSpell, incidentsApi, isLive, SOS_TIMING, type Spell } from '@dilasa/core/incidents';
import { ERRATIC_RATE, type Reading } from '@dilasa/core/readings';
import { elapsed } from '@dilasa/core/time';
import { call } from '@/api/call';
import { toServerTime } from '@/api/clock';
import { beginSos } from './actions';
import { insist } from './insist';
import { receiveIncident, useSos, type SosState } from './store';

type HeartRate = Pick<Reading, 'id' | 'value' | 'source' | 'takenAt'>;

const isBusy = ({ request, incident }: SosState) =>
  request ? request.phase !== 'uncancelled' : incident !== null && isLive(incident);

/** Applies the erratic-rate rule on the phone, for the times when the server cannot. */
export function watchHeartRate() {
  let recent: (HeartRate & { receivedAt: string })[] = [];
  let spell: Spell | null = null;
  let lastSpell: (Spell & { endedAt: string }) | undefined;
  let stopAsking: (() => void) | undefined;

  const stopFollowing = useSos.subscribe((state, before) => {
    if (!spell || isBusy(state) || !isBusy(before)) return;
    const { trigger } = before.request ?? before.incident ?? {};
    if (trigger === 'erratic_hr') lastSpell = { ...spell, endedAt: toServerTime(Date.now()) };
  });

  /** A server that answers gets the same readings, and opens the countdown itself. */
  const countDownUnlessServerAnswers = () =>
    insist({
      ask: () => call(incidentsApi.list, { query: { state: 'live' } }),
      patience: SOS_TIMING.dialAfter,
      onAnswer({ items }) {
        stopAsking = undefined;
        items.forEach(receiveIncident);
      },
      onGiveUp() {
        stopAsking = undefined;
        if (!isBusy(useSos.getState())) beginSos('erratic_hr');
      },
    });

  return {
    /** Takes heart rates as they are recorded. One that it has already met counts once. */
    note(rates: readonly HeartRate[]) {
      const now = toServerTime(Date.now());
      const matters = ({ takenAt }: HeartRate) => elapsed(takenAt, now) < 2 * ERRATIC_RATE.window;
      const added = rates.filter(
        (rate) => matters(rate) && !recent.some(({ id }) => id === rate.id),
      );
      if (added.length === 0) return;
      recent = [...recent.filter(matters), ...added.map((rate) => ({ ...rate, receivedAt: now }))];

      const found = erraticSpell(recent, now, lastSpell);
      spell = found ?? spell;
      if (found && !isBusy(useSos.getState())) stopAsking ??= countDownUnlessServerAnswers();
    },
    stop() {
      stopFollowing();
      stopAsking?.();
    },
  };
}
