import { languages, type Language } from '@dilasa/core/people';
import { SERVER_URL } from '@/api/server-url';

const ROOM_PATH = '/room';

/** The address of a room. A browser sends its fragment to no server, so no log holds the ticket. */
export const invitationUrl = (ticket: string, language: Language) =>
  `${SERVER_URL}${ROOM_PATH}#ticket=${ticket}&language=${language}`;

export function readInvitation({ pathname, hash }: { pathname: string; hash: string }) {
  if (pathname !== ROOM_PATH) return null;
  const fragment = new URLSearchParams(hash.slice(1));
  return {
    ticket: fragment.get('ticket') ?? '',
    language: languages.find((known) => known === fragment.get('language')),
  };
}
