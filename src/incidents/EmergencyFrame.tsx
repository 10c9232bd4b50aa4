import { firstResponderRoles } from '@dilasa/core/incidents';
import { isStaff } from '@dilasa/core/people';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlarmHost } from '@/notifications/AlarmHost';
import { NotificationHost } from '@/notifications/NotificationHost';
import { NotLiveStrip } from '@/notifications/NotLiveStrip';
import { preloadSiren } from '@/notifications/siren';
import { SoundBlockedStrip } from '@/notifications/SoundBlockedStrip';
import { useStripCount } from '@/notifications/Strip';
import { useServerEvent } from '@/realtime/events';
import { useUser } from '@/session/store';
import { PatientSos } from '@/sos/PatientSos';
import { LiveIncidentStrips } from './LiveIncidentStrips';
import { storeIncident } from './queries';

/** Stands around every route, so that an emergency reaches its person on any screen. */
export function EmergencyFrame({ children }: PropsWithChildren) {
  const { role } = useUser();
  const hasAlarm = firstResponderRoles.includes(role);
  const queryClient = useQueryClient();
  const { top } = useSafeAreaInsets();
  const hasStrips = useStripCount((count) => count > 0);
  useServerEvent('incident:update', (incident) => storeIncident(queryClient, incident));
  useEffect(preloadSiren, []);

  return (
    <View className="flex-1">
      <View style={{ paddingTop: hasStrips ? top : 0 }}>
        {role === 'patient' ? (
          <PatientSos />
        ) : (
          <>
            {hasAlarm && <AlarmHost />}
            <LiveIncidentStrips />
            {isStaff(role) && <NotLiveStrip />}
            {hasAlarm && <SoundBlockedStrip />}
          </>
        )}
      </View>
      {/* Under a strip, the screens have no status bar to keep clear of. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
      <NotificationHost />
    </View>
  );
}
