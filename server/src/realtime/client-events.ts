import type { ClientEvents } from '@dilasa/core/realtime';
import type { Server, Socket } from 'socket.io';
import { findSession } from '../auth/sessions';
import { Refused } from '../http/refusal';
import type { Route } from '../http/route';
import type { Services } from '../services';
import { withoutTransaction } from '../work';

/** An event is a route's body sent over the socket, so both pass one schema and one access rule. */
export type EventRoutes = Record<keyof ClientEvents, Route>;

/** The route's answer or its refusal. The session is looked up afresh, as for any call. */
async function answer(services: Services, socket: Socket, route: Route, body: unknown) {
  try {
    const session = await findSession(withoutTransaction(services), socket.handshake.auth.token);
    const request = { params: {}, query: {}, body };
    return route.endpoint.response.parse(await route.answer(services, request, session));
  } catch (err) {
    if (err instanceof Refused) return err.refusal;
    services.log.error({ err, route: route.endpoint.path }, 'A socket event failed');
    return new Refused('server_error').refusal;
  }
}

export function serveClientEvents(io: Server, services: Services, routes: EventRoutes): void {
  io.on('connection', (socket) => {
    // One at a time: a socket's events keep their order, and hold one database connection at most.
    let lastEvent = Promise.resolve();
    for (const [name, route] of Object.entries(routes)) {
      socket.on(name, (...sent: unknown[]) => {
        const acknowledge = sent.at(-1);
        lastEvent = lastEvent.then(async () => {
          const reply = await answer(services, socket, route, sent[0]);
          if (typeof acknowledge === 'function') acknowledge(reply);
        });
      });
    }
  });
}
