import { useState } from 'react';
import { useIncident, useLiveIncidents } from './queries';

/** A patient's live incident (anyone's, with no id), or the one that ended while it was on screen. */
export function usePatientIncident(patientId: string | undefined) {
  const isTheirs = (incident: { patientId: string }) =>
    !patientId || incident.patientId === patientId;
  const live = useLiveIncidents().data?.find(isTheirs);

  const [shownId, setShownId] = useState(live?.id);
  if (live && live.id !== shownId) setShownId(live.id);
  const { data: shown } = useIncident(live ? undefined : shownId);

  return { live, ended: shown?.endedAt && isTheirs(shown) ? shown : undefined };
}
