import { incidentsApi, isLive, type IncidentDetails } from '@dilasa/core/incidents';
import { noop } from '@tanstack/react-query';
import { call } from '@/api/call';
import { toServerTime } from '@/api/clock';
import { freshLocation, lastKnownLocation, type Fix } from '@/platform/location';
import { onWake } from '@/platform/wake';
import { receiveIncident, useSos, type SosState } from './store';

let latestFix: Fix | null = null;

/** The coordinates at hand this instant. Any that the server would refuse are left out. */
export function whereabouts(): IncidentDetails {
  if (!latestFix) return {};
  const { lat, lng, fixedAt } = latestFix;
  const place = { lat, lng, locatedAt: toServerTime(fixedAt) };
  return incidentsApi.change.body.safeParse(place).data ?? {};
}

/** Keeps the last known place at hand, so that an SOS has nothing to wait for. */
export async function rememberLastPlace() {
  latestFix = await lastKnownLocation();
}

/** Adds the coordinates to the live incident, if they are newer than its own. */
export function shareWhereabouts() {
  const { incident } = useSos.getState();
  const body = whereabouts();
  if (!incident || !isLive(incident) || (body.locatedAt ?? '') <= (incident.locatedAt ?? ''))
    return;
  call(incidentsApi.change, { params: { id: incident.id }, body }).then(receiveIncident, noop);
}

function keepIfNewer(fix: Fix | null) {
  if (!fix || (latestFix && fix.fixedAt <= latestFix.fixedAt)) return;
  latestFix = fix;
  shareWhereabouts();
}

const liveIdOf = ({ request, incident }: SosState) =>
  request?.id ?? (incident && isLive(incident) ? incident.id : null);

/** Looks for the phone whenever an SOS begins, here or on the server. Returns its own undoing. */
export function watchWhereabouts(): () => void {
  void rememberLastPlace();
  const stopWaking = onWake(() => void rememberLastPlace());
  const unsubscribe = useSos.subscribe((state, before) => {
    const id = liveIdOf(state);
    if (id === null || id === liveIdOf(before)) return;
    shareWhereabouts();
    void lastKnownLocation().then(keepIfNewer);
    void freshLocation().then(keepIfNewer);
  });
  return () => {
    stopWaking();
    unsubscribe();
    latestFix = null;
  };
}
