import { isLive } from '@dilasa/core/incidents';
import { useEffect } from 'react';
import { useIncident, useLiveIncidents } from '@/incidents/queries';
import { useOutbox } from '@/outbox/hooks';
import { isOfKind } from '@/outbox/item';
import { sittingKind, streamKind } from '@/readings/outbox-kinds';
import { readingsOf } from '@/readings/sitting';
import { watchHeartRate } from './erratic-watch';
import { receiveIncident, useSos } from './store';
import { watchOverPatient } from './watch';

/** Finds an incident whose socket event was missed, and the end of one that is no longer live. */
function useCatchUp() {
  const { data: live } = useLiveIncidents();
  const knownId = useSos(({ incident }) =>
    incident && isLive(incident) ? incident.id : undefined,
  );
  const current = live?.[0];
  const { data: ended } = useIncident(live && !current ? knownId : undefined);

  const latest = current ?? ended;
  useEffect(() => {
    if (latest) receiveIncident(latest);
  }, [latest]);
}

/** Every reading, typed or from a device, passes through the outbox. */
function useHeartRateWatch() {
  const { queue } = useOutbox();
  useEffect(() => {
    const watch = watchHeartRate();
    const unsubscribe = queue.subscribe(({ items }, before) => {
      const older = new Set(before.items);
      const added = items.filter((item) => !older.has(item));
      const readings = [sittingKind, streamKind].flatMap((kind) =>
        added.filter((item) => isOfKind(item, kind)).flatMap(readingsOf),
      );
      watch.note(readings.filter(({ type }) => type === 'heart_rate'));
    });
    return () => {
      unsubscribe();
      watch.stop();
    };
  }, [queue]);
}

export function useSosWatch() {
  useEffect(watchOverPatient, []);
  useCatchUp();
  useHeartRateWatch();
}
