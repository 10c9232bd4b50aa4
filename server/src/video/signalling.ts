import type { RefusalCode } from '@dilasa/core/api';
import { isJoinable } from '@dilasa/core/appointments';
import { ROOM_NAMESPACE, signalSchema, type Signal } from '@dilasa/core/video';
import type { Server, Socket } from 'socket.io';
import { Refused } from '../http/refusal';
import type { Services } from '../services';
import { transact } from '../work';
import { enterRoom } from './tickets';

/** Far more than a call needs. Each signal passes through the database to the other servers. */
const MOST_SIGNALS_A_SOCKET = 1000;

async function seat(services: Services, socket: Socket) {
  const { key, call } = await transact(services, (work) =>
    enterRoom(work, socket.handshake.auth.pass),
  );
  // Under these three names `live.disconnect` finds it.
  await socket.join([call.id, key.userId, key.sessionId]);
  // Their newest device takes the place of any other.
  socket.to(key.userId).disconnectSockets(true);

  const passOn = (signal: Signal) =>
    socket.to(call.id).except(key.userId).emit('signal', signal, socket.id);

  let received = 0;
  socket.on('signal', (message: unknown) => {
    const { data: signal } = signalSchema.safeParse(message);
    const isWelcome = ++received <= MOST_SIGNALS_A_SOCKET && isJoinable(call, services.clock.now());
    if (!isWelcome) socket.disconnect(true);
    else if (signal) passOn(signal);
  });
  socket.on('disconnect', () => passOn({ type: 'left' }));
}

/** Carries WebRTC signals between the two people of a call. Sound and picture never come here. */
export function serveRooms(io: Server, services: Services): void {
  io.of(ROOM_NAMESPACE).use((socket, next) => {
    seat(services, socket).then(
      () => next(),
      (err: unknown) => {
        if (err instanceof Refused) return next(new Error(err.refusal.code));
        services.log.error({ err }, 'A pass could not be checked');
        next(new Error('unavailable' satisfies RefusalCode));
      },
    );
  });
}
