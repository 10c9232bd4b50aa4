import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** A failed query's message quotes its values, which are private. Its code and frames are not. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const root = error.cause instanceof Error ? error.cause : error;
  const frames = error.stack?.replace(error.message, '').split('\n').slice(1);
  return root instanceof pg.DatabaseError
    ? { type: 'DatabaseError', code: root.code, constraint: root.constraint, frames }
    : { type: root.name, message: root.message, frames };
}

export const createLog = (level: string, destination?: DestinationStream): Log =>
  pino({ level, serializers: { err: describeError } }, destination);
