import { Stack } from 'expo-router';
import { useProfileLanguage } from '@/session/use-profile-language';
import { useServerLink } from './use-server-link';

/** The routes, and what runs beside them for every role. */
export function SignedInApp() {
  useServerLink();
  useProfileLanguage();
  return <Stack screenOptions={{ headerShown: false }} />;
}
