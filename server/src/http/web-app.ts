import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refused } from './refusal';

/** On top of Helmet's defaults. The web app keeps its token in storage, so no foreign code runs. */
export const CONTENT_POLICY = {
  fontSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  frameAncestors: ["'none'"],
  // TLS is the proxy's job; the upgrade would break a first try over plain HTTP.
  upgradeInsecureRequests: null,
};

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}\b/;
const IS_SCREEN = /^\/(?!api(?:[/?]|$))[^.?]*(?:\?|$)/;

/** Serves the exported app, whose own router answers every path that names no file. */
export async function serveWebApp(app: FastifyInstance, root: string | null): Promise<void> {
  app.setNotFoundHandler(({ method, url }, reply) => {
    if (root && method === 'GET' && IS_SCREEN.test(url)) return reply.sendFile('index.html');
    throw new Refused('not_found');
  });
  if (!root) return;
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const lifetime = HAS_CONTENT_HASH.test(path) ? 'max-age=31536000, immutable' : 'no-cache';
      response.setHeader('cache-control', `public, ${lifetime}`);
    },
  });
}
