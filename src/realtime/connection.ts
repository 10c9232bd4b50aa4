import { SECOND } from '@dilasa/core/time';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';
import { backoff } from '@/api/backoff';
import { SERVER_URL } from '@/api/server-url';
import { onWake } from '@/platform/wake';
import { expireSession, updateSession } from '@/session/store';
import { dispatchServerEvent } from './events';

interface Connection {
  /** `connecting` lasts only until the first try has an outcome. */
  status: 'connecting' | 'live' | 'lost';
  socket: Socket | null;
}

/** Socket.IO also sits this out when a proxy closes the connection before the handshake. */
const HANDSHAKE_TIMEOUT = 8 * SECOND;

const CLOSED: Connection = { status: 'connecting', socket: null };

export const useConnection = create<Connection>(() => CLOSED);

export const useLiveStatus = () => useConnection(({ status }) => status);

/** Calls back each time the socket connects. Returns a function that stops listening. */
export const onLive = (listener: () => void) =>
  useConnection.subscribe(({ status }, previous) => {
    if (status === 'live' && previous.status !== 'live') listener();
  });

/** Keeps a socket open for one token. Returns a function that closes it. */
export function connect(token: string): () => void {
  const socket = io(SERVER_URL || undefined, {
    transports: ['websocket'],
    auth: { token },
    timeout: HANDSHAKE_TIMEOUT,
  });
  let refusals = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function onLost() {
    useConnection.setState({ status: 'lost' });
    // Socket.IO reconnects by itself, except when it was the server that closed or refused.
    if (socket.active) return;
    clearTimeout(timer);
    timer = setTimeout(() => socket.connect(), backoff(++refusals));
  }

  socket.onAny(dispatchServerEvent);
  socket.on('disconnect', onLost);
  socket.on('connect', () => {
    refusals = 0;
    useConnection.setState({ status: 'live' });
  });
  socket.on('connect_error', ({ message }) => {
    if (message === 'unauthenticated') expireSession(token);
    else if (message === 'not_enrolled') updateSession(token, { user: null });
    else onLost();
  });
  const stopWaking = onWake(() => {
    if (socket.connected) return;
    // Closing first cuts short the wait for Socket.IO's own next try.
    clearTimeout(timer);
    socket.disconnect().connect();
  });
  useConnection.setState({ socket });

  return () => {
    stopWaking();
    socket.off('disconnect', onLost).disconnect();
    clearTimeout(timer);
    useConnection.setState(CLOSED);
  };
}
