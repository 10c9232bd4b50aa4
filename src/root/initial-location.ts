import { createURL, getLinkingURL } from 'expo-linking';
import { useSession } from '@/session/store';
import { ROUTE_GROUPS } from './route-groups';

/**
 * The signed-in user's home, or undefined if a link to another route opened the app. Naming the
 * group saves the render in which `RoleStack` would redirect `/` to it.
 */
export function getInitialLocation() {
  const { user } = useSession.getState();
  const launchUrl = getLinkingURL();
  const opensHome = !launchUrl || launchUrl === new URL(createURL('/')).href;
  return user && opensHome ? `/(${ROUTE_GROUPS[user.role]})` : undefined;
}
