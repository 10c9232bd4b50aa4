import { refusalCodes, type RefusalCode } from '@dilasa/core/api';
import { SECOND } from '@dilasa/core/time';
import { ROOM_NAMESPACE, type Signal } from '@dilasa/core/video';
import { io } from 'socket.io-client';
import { SERVER_URL } from '@/api/server-url';

interface RoomListeners {
  /** Called again after each break. */
  onEnter: () => void;
  onBreak: () => void;
  /** `from` names the sender's socket, and so changes when they come back. */
  onSignal: (signal: Signal, from: string) => void;
  onRefusal: (code: RefusalCode) => void;
}

/** Keeps a socket open to a room, until it is closed or the server refuses the pass. */
export function openRoomSocket(
  pass: string,
  { onEnter, onBreak, onSignal, onRefusal }: RoomListeners,
) {
  const socket = io(SERVER_URL + ROOM_NAMESPACE, {
    transports: ['websocket'],
    auth: { pass },
    forceNew: true,
  });
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO gives up when it was the server that closed. Knocking again learns the reason.
  function knockAgain() {
    if (!socket.active) timer = setTimeout(() => socket.connect(), SECOND);
  }

  socket.on('connect', onEnter);
  socket.on('signal', onSignal);
  socket.on('disconnect', () => {
    onBreak();
    knockAgain();
  });
  socket.on('connect_error', ({ message }) => {
    const code = refusalCodes.find((known) => known === message);
    if (code && code !== 'unavailable') onRefusal(code);
    else knockAgain();
  });

  return {
    /** What is said during a break is dropped, since everything starts afresh after it. */
    send: (signal: Signal) => void (socket.connected && socket.emit('signal', signal)),
    close() {
      clearTimeout(timer);
      socket.off().disconnect();
    },
  };
}
