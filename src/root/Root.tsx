// First, since importing the rest builds schemas.
import './configure-zod';
// Starts reading the setting, which the first screen's animation needs.
import '@/ui/use-reduced-motion';
import { ExpoRoot } from 'expo-router';
import type { Adapters } from '@/platform/adapters';
import { useStartup } from './use-startup';

const routes = require.context('../../app', true, /\.tsx$/);

/** The whole app. An entry point renders it with the adapters of its choice. */
export function Root(adapters: Adapters) {
  return useStartup(adapters) ? <ExpoRoot context={routes} /> : null;
}
