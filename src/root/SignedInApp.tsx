import { Stack } from 'expo-router';
import { useLiveAlerts } from '@/alerts/queries';
import { EmergencyFrame } from '@/incidents/EmergencyFrame';
import { useProfileLanguage } from '@/session/use-profile-language';
import { useServerLink } from './use-server-link';

/** The routes, and what runs beside them for every role. */
export function SignedInApp() {
  useServerLink();
  useLiveAlerts();
  useProfileLanguage();
  return (
    <EmergencyFrame>
      <Stack screenOptions={{ headerShown: false }} />
    </EmergencyFrame>
  );
}
