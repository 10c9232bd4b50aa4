import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback proxy for the test's own server or database at `targetUrl`, for injecting faults. */
export async function startTcpProxy(targetUrl: string, { dropsResponses = false } = {}) {
  const { hostname, port } = new URL(targetUrl);
  const sockets: Socket[] = [];
  const server = createServer((client) => {
    const target = connect(Number(port || 5432), hostname);
    for (const socket of [client, target]) {
      sockets.push(socket.on('error', () => socket.destroy()));
    }
    client.pipe(target);
    if (dropsResponses) target.once('data', () => client.destroy());
    else target.pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url,
    /** Stops forwarding on the open connections without closing them. New connections work. */
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
  };
}
