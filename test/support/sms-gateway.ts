import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { Sms } from '@dilasa/server/sms/sms-sender';
import { smsInbox } from './sms-inbox';

/** An operator's SMS gateway on loopback, for the real sender to post to. */
export async function startSmsGateway(token = 'a token for tests alone') {
  const inbox = smsInbox();
  const server = createServer(async (request, response) => {
    if (request.headers.authorization !== `Bearer ${token}`) return response.writeHead(401).end();
    await inbox.send((await json(request)) as Sms).then(
      () => response.writeHead(202).end(),
      () => response.writeHead(503).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    inbox,
    environment: { SMS_GATEWAY_URL: url, SMS_GATEWAY_TOKEN: token },
    close: () => server.close().closeAllConnections(),
  };
}
