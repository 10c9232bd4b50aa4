import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const PREFIX = '/api/media/';

/** The address changes whenever the file does, so that it can be cached for good. */
export function mediaUrl(contentRoot: string, file: string): string {
  const bytes = readFileSync(join(contentRoot, 'media', file));
  return `${PREFIX}${file}?v=${createHash('sha1').update(bytes).digest('hex').slice(0, 12)}`;
}

/** Videos and pictures hold nothing private, and a browser's player can send no token. */
export async function serveMedia(app: FastifyInstance, contentRoot: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: join(contentRoot, 'media'),
    prefix: PREFIX,
    maxAge: '1y',
    immutable: true,
    decorateReply: false,
  });
}
