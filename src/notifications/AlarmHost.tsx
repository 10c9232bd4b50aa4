import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isSeenBy } from '@/incidents/facts';
import { useLiveIncidents, useMarkSeen } from '@/incidents/queries';
import { useServerEvent } from '@/realtime/events';
import { useUser } from '@/session/store';
import { Takeover } from '@/ui';
import { followIncident, forgetAlarms, silenceAlarm, useAlarms, type Alarm } from './alarms';
import { AlarmScreen } from './AlarmScreen';
import { useRinging } from './use-ringing';

/** Rings for a caregiver or staff member until they have answered every SOS, one at a time. */
export function AlarmHost() {
  const { t } = useTranslation();
  const user = useUser();
  const { data: live } = useLiveIncidents();
  const markSeen = useMarkSeen();
  const ringing = useAlarms((alarms) => alarms.ringing);
  const isGivingCpr = usePathname() === '/first-aid/cpr';
  const isSeen = ({ id }: Alarm) =>
    live?.some((incident) => incident.id === id && isSeenBy(incident, user.id));
  // A repeated page waits, since it would cover the CPR steps and drown the beat.
  const [alarm, ...others] = isGivingCpr ? ringing.filter((other) => !isSeen(other)) : ringing;

  useServerEvent('incident:update', (incident) => followIncident(incident, user));
  useEffect(() => live?.forEach((incident) => followIncident(incident, user)), [live, user]);
  useEffect(() => forgetAlarms, []);
  useRinging(alarm !== undefined);

  if (!alarm) return null;
  return (
    <Takeover label={t('incidents.needsHelp', { name: alarm.patientName })}>
      <AlarmScreen
        key={alarm.id}
        alarm={alarm}
        waiting={others.length}
        onSeen={() => {
          silenceAlarm(alarm.id);
          markSeen.mutate(alarm.id);
        }}
      />
    </Takeover>
  );
}
