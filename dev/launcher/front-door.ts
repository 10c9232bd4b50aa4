import { once } from 'node:events';
import { createServer, ServerResponse, type IncomingMessage } from 'node:http';
import { createProxyServer } from 'http-proxy-3';

const SERVER_PATHS = /^\/(api|media|socket\.io)\//;

interface Ports {
  front: number;
  server: number;
  metro: number;
}

/** Serves the API, the sockets and the app from one address, as production does. */
export async function openFrontDoor(host: string, ports: Ports) {
  const proxy = createProxyServer();
  const routeOf = ({ url = '/' }: IncomingMessage) => ({
    target: SERVER_PATHS.test(url)
      ? `http://127.0.0.1:${ports.server}`
      : `http://localhost:${ports.metro}`,
  });

  // The server is away for a moment after each edit to its source.
  proxy.on('error', (_error, _request, answer) => {
    if (answer instanceof ServerResponse && !answer.headersSent) answer.writeHead(503).end();
    else answer.destroy();
  });

  const door = createServer((request, response) => proxy.web(request, response, routeOf(request)));
  door.on('upgrade', (request, socket, head) => proxy.ws(request, socket, head, routeOf(request)));
  await once(door.listen(ports.front, host), 'listening');
  return door;
}
