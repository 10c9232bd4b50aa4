import type { User } from '@dilasa/core/people';
import { createContext, use } from 'react';
import { create } from 'zustand';

export interface Session {
  token: string | null;
  /** Null beside a token means a verified phone that is awaiting enrolment. */
  user: User | null;
  /** The server ended the last session; the person did not. */
  expired: boolean;
}

export const SIGNED_OUT: Session = { token: null, user: null, expired: false };

export const useSession = create<Session>(() => SIGNED_OUT);

export const isSignedIn = (userId: string) => useSession.getState().user?.id === userId;

/** Applies what the server said of a token, unless someone else has signed in meanwhile. */
export function updateSession(token: string | null, change: Partial<Session>) {
  if (useSession.getState().token === token) useSession.setState(change);
}

export const expireSession = (token: string) =>
  updateSession(token, { ...SIGNED_OUT, expired: true });

export const UserContext = createContext<User | null>(null);

/** The signed-in person. Routes are only rendered for one. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser needs a signed-in user');
  return user;
}
