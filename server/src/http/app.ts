import type { Endpoint } from '@dilasa/core/api';
import { authApi } from '@dilasa/core/auth';
import { incidentsApi } from '@dilasa/core/incidents';
import { MINUTE } from '@dilasa/core/time';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { findSession } from '../auth/sessions';
import { getEmergencyServices, type Services } from '../services';
import { serveMedia } from '../training/media';
import { withoutTransaction } from '../work';
import { answerError } from './errors';
import type { Route } from './route';
import { CONTENT_POLICY, serveWebApp } from './web-app';

const MAX_BODY_BYTES = 512 * 1024;
const EMERGENCY_ENDPOINTS: Endpoint[] = [incidentsApi.open, incidentsApi.change];

/** Many clients label every call as JSON, also one that has no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
}

/** Uses Helmet directly, because `@fastify/helmet` rebuilds the middleware for every request. */
function addSecurityHeaders(app: FastifyInstance): void {
  const setHeaders = helmet({ contentSecurityPolicy: { directives: CONTENT_POLICY } });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}

function serveApi(app: FastifyInstance, services: Services, routes: readonly Route[]): void {
  const signInLimit = { max: services.settings.signInCallsPerMinute, timeWindow: MINUTE };
  for (const route of routes) {
    const { endpoint } = route;
    const isSignIn = endpoint === authApi.requestCode || endpoint === authApi.verifyCode;
    const routeServices = EMERGENCY_ENDPOINTS.includes(endpoint)
      ? getEmergencyServices(services)
      : services;
    app.route({
      method: endpoint.method,
      url: `/api${endpoint.path}`,
      config: { rateLimit: isSignIn && signInLimit },
      async handler(request, reply) {
        const token = request.headers.authorization?.replace(/^Bearer +/i, '');
        const session = await findSession(withoutTransaction(routeServices), token);
        const answer = await route.answer(routeServices, request, session);
        reply.header('cache-control', 'no-store');
        // Parsing drops every column that the endpoint does not declare.
        return endpoint.response.parse(answer);
      },
    });
  }
}

export async function createApp(services: Services, routes: readonly Route[]) {
  const { proxyHops, webRoot, contentRoot } = services.settings;
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = Fastify({
    loggerInstance,
    // A URL can hold a name or a phone number that someone searched for.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: answerError,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: MINUTE,
    trustProxy: (_address, hop) => hop < proxyHops,
  });
  app.setErrorHandler(answerError);
  // A connection with a request in flight would otherwise delay shutdown by its 72 s of keep-alive.
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = 1;
    done();
  });
  acceptEmptyJson(app);
  addSecurityHeaders(app);
  await app.register(rateLimit, { global: false });
  serveApi(app, services, routes);
  await serveMedia(app, contentRoot);
  await serveWebApp(app, webRoot);
  return app;
}
