import { authApi } from '@dilasa/core/auth';
import { meApi, type User } from '@dilasa/core/people';
import { noop } from '@tanstack/react-query';
import { toApiError } from '@/api/api-error';
import { call } from '@/api/call';
import { SIGNED_OUT, updateSession, useSession } from './store';

export function signIn({ token, user }: { token: string; user: User | null }) {
  useSession.setState({ token, user, expired: false });
}

/** Works offline too: a token that could not be revoked is forgotten here, and lapses unused. */
export function signOut() {
  call(authApi.signOut).catch(noop);
  useSession.setState(SIGNED_OUT);
}

async function fetchProfile(): Promise<User | null> {
  try {
    return await call(meApi.get);
  } catch (error) {
    if (['not_enrolled', 'not_found'].includes(toApiError(error).code)) return null;
    throw error;
  }
}

/** Answers null while the person is awaiting enrolment. */
export async function refreshProfile(): Promise<User | null> {
  const before = useSession.getState();
  const user = await fetchProfile();
  // A profile that was changed during the call is newer than this answer.
  if (useSession.getState().user === before.user) updateSession(before.token, { user });
  return user;
}

export async function changeProfile(body: Partial<Pick<User, 'name' | 'language'>>) {
  const { token } = useSession.getState();
  const user = await call(meApi.change, { body });
  updateSession(token, { user });
  return user;
}
