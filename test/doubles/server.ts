import { check, type Endpoint } from '@dilasa/core/api';
import { chatApi } from '@dilasa/core/chat';
import { patientsApi } from '@dilasa/core/patients';
import { AxiosError, type AxiosAdapter } from 'axios';
import { emptyRecord } from './record';
import { onePage, Refused, route, type Handler } from './route';
import { routes as standardRoutes } from './routes';
import { emitterSocket } from './socket';

/** As on the real server, a client event is an endpoint's body sent over the socket. */
const EVENT_ENDPOINTS = { 'chat:send': chatApi.send };

const overTheWire = (value: unknown) => JSON.parse(JSON.stringify(value));

const matchPath = ({ path }: Endpoint, url: string) =>
  new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);

function parse(endpoint: Endpoint, request: Record<'params' | 'query' | 'body', unknown>) {
  const parsed = {};
  for (const part of Object.keys(request).filter((part) => endpoint[part])) {
    const result = check(endpoint[part], request[part] ?? {});
    if (!result.ok) throw new Refused('invalid', result.fields);
    parsed[part] = result.value;
  }
  return parsed;
}

/**
 * Core's endpoints and rules over one patient's record in memory, for one phone. Access, paging
 * and delivery are the real server's, and are tested there.
 */
export function inMemoryServer() {
  const routes = [...standardRoutes];
  const received = [];
  let network: 'online' | 'offline' | 'silent' = 'online';
  let hasAccess = true;
  let socket: ReturnType<typeof emitterSocket> | undefined;

  async function answer({ method, url, params: query, data, headers }) {
    const found = routes.find(
      ({ endpoint }) => endpoint.method === method.toUpperCase() && matchPath(endpoint, url),
    );
    if (!found) throw new Refused('not_found');
    const { endpoint, handle } = found;
    const params = matchPath(endpoint, url).groups;
    const request = parse(endpoint, { params, query, body: data && JSON.parse(data) });
    received.push({ endpoint, request });
    const namesPatient = JSON.stringify(request).includes(server.team.patient.id);
    if (namesPatient && !hasAccess) throw new Refused('not_found');
    const user = Object.values(server.team).find(
      ({ token }) => headers.Authorization === `Bearer ${token}`,
    );
    return overTheWire(await handle(server, { ...request, user }));
  }

  async function handleEvent(token: string, name: string, payload: unknown) {
    server.clientEvents.push(name);
    const { method, path: url } = EVENT_ENDPOINTS[name];
    const headers = { Authorization: `Bearer ${token}` };
    try {
      return await answer({ method, url, params: {}, data: JSON.stringify(payload), headers });
    } catch (error) {
      if (error instanceof Refused) return error.refusal;
      throw error;
    }
  }

  const adapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      const fail = (code: string, response?) =>
        reject(new AxiosError(code, code, config, null, response));
      setTimeout(() => fail(AxiosError.ETIMEDOUT), config.timeout);
      config.signal?.addEventListener('abort', () => fail(AxiosError.ERR_CANCELED));
      if (network === 'offline') fail(AxiosError.ERR_NETWORK);
      if (network !== 'online') return;
      answer(config).then(
        (data) => resolve({ data, status: 200, statusText: 'OK', headers: {}, config }),
        (error) => {
          if (error instanceof Refused) fail(AxiosError.ERR_BAD_REQUEST, { data: error.refusal });
          else console.error(error);
        },
      );
    });

  const server = {
    ...emptyRecord(),
    adapter,
    /** The names of the events that the app has emitted, oldest first. */
    clientEvents: [] as string[],
    openSocket(token: string) {
      socket = emitterSocket({
        isReachable: () => network === 'online',
        handleEvent: (name, payload) => handleEvent(token, name, payload),
      });
      return socket;
    },
    emit: (name: string, payload: unknown) => socket?.deliver(name, overTheWire(payload)),
    /** `silent` takes each request and never answers. */
    setNetwork(state: typeof network) {
      network = state;
      if (state !== 'online') socket?.disconnect();
    },
    /** Removes the signed-in user from the patient's circle. */
    revokeAccess() {
      hasAccess = false;
      server.on(patientsApi.list, () => ({ ...onePage([]), total: 0, withAlerts: 0 }));
      server.emit('record:change', { patientId: server.team.patient.id, topic: 'patient' });
    },
    /** Adds a route, or replaces one for this test. */
    on<E extends Endpoint>(endpoint: E, handle: Handler<E>) {
      routes.unshift(route(endpoint, handle));
    },
    /** The valid requests that reached an endpoint, oldest first. */
    received: (endpoint: Endpoint) =>
      received.filter((call) => call.endpoint === endpoint).map(({ request }) => request),
  };
  return server;
}
