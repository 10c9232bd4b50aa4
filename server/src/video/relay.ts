import { createHmac } from 'node:crypto';
import { SECOND } from '@dilasa/core/time';
import type { Admission } from '@dilasa/core/video';
import type { Settings } from '../settings';

/** The operator's relays, with a password that lapses, as coturn's `use-auth-secret` expects. */
export function iceServersUntil(
  expiry: Date,
  { urls, secret }: Settings['relay'],
): Admission['iceServers'] {
  if (urls.length === 0) return [];
  if (!secret) return [{ urls }];
  const username = `${Math.ceil(expiry.getTime() / SECOND)}:dilasa`;
  const credential = createHmac('sha1', secret).update(username).digest('base64');
  return [{ urls, username, credential }];
}
