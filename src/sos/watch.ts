import { SOS_TIMING } from '@dilasa/core/incidents';
import { MINUTE, SECOND } from '@dilasa/core/time';
import { getAdapters } from '@/platform/adapters';
import { onLive } from '@/realtime/connection';
import { onServerEvent } from '@/realtime/events';
import { abandonSos, beginSos, cancelSos, handOverCountdown, raiseUnanswered } from './actions';
import { changeRequest, isHeldByServer, receiveIncident, useSos } from './store';
import { shareWhereabouts, watchWhereabouts } from './whereabouts';

/** How long the phone leaves the server to raise a countdown that it holds. */
const SERVER_GRACE = 2 * SECOND;

/** A timer this late was asleep with the app. Browsers hold one back for a minute at most. */
const OVERSLEPT = 2 * MINUTE;

function endCountdown(deadline: number) {
  // Someone has just opened the app, so they are asked again before an old SOS is sent.
  if (Date.now() - deadline > OVERSLEPT) {
    changeRequest({ deadline: Date.now() + SOS_TIMING.countdown });
  } else raiseUnanswered();
}

function watchDeadline() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return useSos.subscribe((state) => {
    clearTimeout(timer);
    if (state.request?.phase !== 'counting') return;
    const { deadline } = state.request;
    const grace = isHeldByServer(state) ? SERVER_GRACE : 0;
    timer = setTimeout(() => endCountdown(deadline), deadline + grace - Date.now());
  });
}

function catchUp() {
  const { request } = useSos.getState();
  // An "I'm OK" that is still in time saves a false alarm.
  if (request?.phase === 'uncancelled' && Date.now() < request.deadline) cancelSos();
  handOverCountdown();
  shareWhereabouts();
}

/** Stands guard for a signed-in patient. Returns a function that ends the watch. */
export function watchOverPatient(): () => void {
  const stops = [
    watchDeadline(),
    getAdapters().deviceBridge?.onFall(() => beginSos('fall')),
    onServerEvent('incident:update', receiveIncident),
    onLive(catchUp),
    watchWhereabouts(),
  ];
  return () => {
    abandonSos();
    stops.forEach((stop) => stop?.());
  };
}
