import type { Endpoint, RequestOf, ResponseOf } from '@dilasa/core/api';
import { io } from 'socket.io-client';

export interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | number>;
  body?: unknown;
}

/** Talks to a server as the holder of a token would. */
export function clientOf(url: string, token?: string) {
  /** Answers with the status and body, whatever they are. */
  async function send(
    { method, path }: Pick<Endpoint, 'method' | 'path'>,
    request: RequestParts = {},
  ) {
    const filled = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(request.params[name]));
    const response = await fetch(`${url}/api${filled}?${new URLSearchParams(request.query)}`, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(request.body),
    });
    return { status: response.status, body: await response.json() };
  }

  /** Answers with the body, and throws on a refusal. */
  async function call<E extends Endpoint>(
    endpoint: E,
    request?: RequestOf<E>,
  ): Promise<ResponseOf<E>> {
    const { status, body } = await send(endpoint, request);
    if (status === 200) return body;
    throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`);
  }

  /** Opens a socket. `heard(name)` gives the payloads of that event so far. */
  async function connect() {
    const socket = io(url, {
      transports: ['websocket'],
      auth: { token },
      reconnection: false,
      forceNew: true,
    });
    const events = [];
    const notificationIds = new Set<string>();
    socket.onAny((name, payload) => {
      // A notification is pushed at least once, so this deduplicates by id as the app does.
      if (name === 'notification:new') {
        if (notificationIds.has(payload.id)) return;
        notificationIds.add(payload.id);
      }
      events.push({ name, payload });
    });
    await new Promise((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    const heard = (name: string) =>
      events.filter((event) => event.name === name).map(({ payload }) => payload);
    return { socket, events, heard };
  }

  return { send, call, connect };
}
