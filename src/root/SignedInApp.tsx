import { Stack } from 'expo-router';
import { useLiveAlerts } from '@/alerts/queries';
import { useLiveChat } from '@/chat/queries';
import { EmergencyFrame } from '@/incidents/EmergencyFrame';
import { useCacheEviction } from '@/patients/use-cache-eviction';
import { useProfileLanguage } from '@/session/use-profile-language';
import { useServerLink } from './use-server-link';

/** The routes, and what runs beside them for every role. */
export function SignedInApp() {
  useServerLink();
  useLiveAlerts();
  useLiveChat();
  useCacheEviction();
  useProfileLanguage();
  return (
    <EmergencyFrame>
      <Stack screenOptions={{ headerShown: false }} />
    </EmergencyFrame>
  );
}
