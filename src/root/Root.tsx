// First, since importing the rest builds schemas.
import './configure-zod';
// Starts reading the setting, which the first screen's animation needs.
import '@/ui/use-reduced-motion';
// Starts loading the fonts, so that the first screen is laid out only once.
import '@/ui/theme/fonts';
import { ExpoRoot } from 'expo-router';
import type { Adapters } from '@/platform/adapters';
import { getInitialLocation } from './initial-location';
import { useStartup } from './use-startup';

const routes = require.context('../../app', true, /\.tsx$/);

/** The whole app. An entry point renders it with the adapters of its choice. */
export function Root(adapters: Adapters) {
  return useStartup(adapters) ? (
    <ExpoRoot context={routes} location={getInitialLocation()} />
  ) : null;
}
