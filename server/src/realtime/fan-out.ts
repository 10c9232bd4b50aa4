import { ROOM_NAMESPACE } from '@dilasa/core/video';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Server } from 'socket.io';
import { openPool } from '../db/pool';
import type { Log } from '../log';
import type { Live } from './live';
import { monitorRelay } from './relay-monitor';

const POOL_SIZE = 4;
const RELAY_WINDOW_MS = 10;

type Delivery = [rooms: string[], name: string, ...payload: unknown[]];

/** The adapter reconnects after a cut but never gives the dead connection back to its pool. */
function releaseEndedConnections(pool: pg.Pool): void {
  const held = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => held.add(client));
  pool.on('release', (_error, client) => held.delete(client));
  pool.on('connect', (client) => client.on('end', () => held.has(client) && client.release(true)));
}

/**
 * Delivers to this server's sockets at once, and relays to other servers in batches. A plain
 * broadcast waits for a NOTIFY of its own, so under load an SOS would queue behind readings.
 */
export function fanOut(io: Server, databaseUrl: string, log: Log) {
  const pool = openPool(databaseUrl, POOL_SIZE, log);
  releaseEndedConnections(pool);
  io.adapter(createAdapter(pool, { errorHandler: (err) => log.warn({ err }, 'A relay failed') }));

  function deliver([rooms, name, ...payload]: Delivery) {
    // Socket.IO would encode the packet even with no recipient on this server.
    const hasRecipient = rooms.some((room) => io.sockets.adapter.rooms.has(room));
    if (hasRecipient) io.local.to(rooms).emit(name, ...payload);
  }
  io.on('relay', (batch: Delivery[]) => batch.forEach(deliver));

  const relayMonitor = monitorRelay(pool, {
    sendProbe: () => io.serverSideEmit('relay', []),
    // These sockets would miss other servers' events. A client refetches when it reconnects.
    onInterrupted: () => io.local.disconnectSockets(),
  });

  const waiting: Delivery[] = [];
  const relay = () => waiting.length > 0 && io.serverSideEmit('relay', waiting.splice(0));

  const live: Live = {
    emit(userIds, name, ...payload) {
      // To Socket.IO, no room at all means everyone.
      if (userIds.length === 0) return;
      const delivery: Delivery = [[...userIds], name, ...payload];
      deliver(delivery);
      if (waiting.push(delivery) === 1) setTimeout(relay, RELAY_WINDOW_MS);
    },
    disconnect(room) {
      for (const namespace of ['/', ROOM_NAMESPACE])
        io.of(namespace).in(room).disconnectSockets(true);
    },
  };

  async function close() {
    relayMonitor.stop();
    relay();
    await io.close();
    await pool.end();
  }

  return { live, relayMonitor, close };
}
