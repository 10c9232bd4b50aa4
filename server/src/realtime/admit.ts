import type { RefusalCode } from '@dilasa/core/api';
import type { Server, Socket } from 'socket.io';
import { findSession } from '../auth/sessions';
import type { Services } from '../services';
import { withoutTransaction } from '../work';

async function admit(services: Services, socket: Socket): Promise<RefusalCode | null> {
  const session = await findSession(withoutTransaction(services), socket.handshake.auth.token);
  if (!session) return 'unauthenticated';
  if (!session.user) return 'not_enrolled';
  if (!services.relayMonitor.isListening()) return 'unavailable';
  await socket.join([session.user.id, session.id]);
  return null;
}

/**
 * A socket joins only its user's room and its session's. Who hears an event is worked out when it
 * is sent, so a change of care team applies to open sockets too.
 */
export function admitSockets(io: Server, services: Services): void {
  io.use((socket, next) => {
    admit(services, socket).then(
      (refusal) => next(refusal ? new Error(refusal) : undefined),
      (err: unknown) => {
        services.log.error({ err }, 'A socket could not be checked');
        next(new Error('unavailable' satisfies RefusalCode));
      },
    );
  });

  // `live.disconnect` skips a socket that is still in its handshake, so check the session again.
  io.on('connection', async (socket) => {
    const { token } = socket.handshake.auth;
    const session = await findSession(withoutTransaction(services), token).catch(() => null);
    if (!session) socket.disconnect(true);
  });
}
