import { useEffect, type PropsWithChildren } from 'react';
import { usePreferences } from '@/preferences/store';
import { readInvitation } from './invitation';
import { WebRoom } from './WebRoom';

const invitation = readInvitation(window.location);

/** A page that a phone opened with a ticket shows that room in place of the app, with no sign-in. */
export function InvitationGate({ children }: PropsWithChildren) {
  useEffect(() => {
    if (invitation?.language) usePreferences.setState({ language: invitation.language });
  }, []);
  return invitation ? <WebRoom ticket={invitation.ticket} /> : children;
}
