import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refused } from './refusal';

function asRefused(error: FastifyError): Refused {
  if (error instanceof Refused) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refused('too_large');
  if (status === 429) return new Refused('rate_limited');
  return new Refused(status < 500 ? 'invalid' : 'server_error');
}

/** Every failure leaves as a refusal. What was unexpected goes to the log, not to the caller. */
export function answerError(err: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, refusal } = asRefused(err);
  if (status === 500) request.log.error({ err, route: request.routeOptions.url }, 'A call failed');
  reply.status(status).send(refusal);
}
