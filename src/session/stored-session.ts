import { userSchema } from '@dilasa/core/people';
import { clearDeviceCache } from '@/api/device-cache';
import { getAdapters } from '@/platform/adapters';
import { warnOfStorage } from '@/platform/on-device';
import { readStored } from '@/platform/storage';
import { SIGNED_OUT, useSession, type Session } from './store';

const PROFILE_KEY = 'profile';

/** A keychain that cannot be read counts as signed out. */
async function readSession(): Promise<Session> {
  const { tokenStore, storage } = getAdapters();
  try {
    const token = await tokenStore.get();
    const user = token ? await readStored(storage, PROFILE_KEY, userSchema) : null;
    return { ...SIGNED_OUT, token, user };
  } catch (error) {
    warnOfStorage(error);
    return SIGNED_OUT;
  }
}

async function storeChange({ token, user }: Session, previous: Session) {
  const { tokenStore, storage } = getAdapters();
  if (previous.user && previous.user.id !== user?.id) await clearDeviceCache(previous.user.id);

  const isNewSession = token !== null && token !== previous.token;
  // Another browser tab may have signed in since, and what is stored is then that tab's.
  if (!isNewSession && (await tokenStore.get()) !== previous.token) return;

  // The profile goes first, so that a crash never leaves it beside someone else's token.
  if (!user || isNewSession) await storage.removeItem(PROFILE_KEY);
  if (token !== previous.token) await (token ? tokenStore.set(token) : tokenStore.clear());
  if (user) await storage.setItem(PROFILE_KEY, JSON.stringify(user));
}

let lastWrite = Promise.resolve();
let stopStoring: (() => void) | undefined;

/** Opens the last session, with no need of a network, and from then on stores each change. */
export async function restoreSession() {
  stopStoring?.();
  useSession.setState(await readSession());
  stopStoring = useSession.subscribe((session, previous) => {
    lastWrite = lastWrite.then(() => storeChange(session, previous)).catch(warnOfStorage);
  });
}
