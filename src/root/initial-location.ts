import { createURL, getLinkingURL } from 'expo-linking';
import { useSession } from '@/session/store';
import { ROUTE_GROUPS } from './route-groups';

/** The path, query and fragment of the link that opened the app, or `/` if none did. */
function getLaunchPath() {
  const appOrigin = createURL('/').replace(/\/+$/, '');
  const launchUrl = getLinkingURL();
  if (!launchUrl?.startsWith(appOrigin)) return '/';
  return launchUrl.slice(appOrigin.length).replace(/^\/*/, '/');
}

/**
 * The router's first route. On Android the router would resolve it too late for `RedirectToGroup`.
 * For `/`, naming the user's group saves that redirect.
 */
export function getInitialLocation() {
  const { user } = useSession.getState();
  const path = getLaunchPath();
  return user && path === '/' ? `/(${ROUTE_GROUPS[user.role]})` : path;
}
