import { DEFAULT_AMBULANCE_NUMBER } from '@dilasa/core/programme';
import { z } from 'zod';
import { CONTENT_FOLDER, WEB_APP_FOLDER } from './paths';

export interface Settings {
  databaseUrl: string;
  authSecret: string;
  host: string;
  port: number;
  ambulanceNumber: string;
  /** How many proxies stand in front of the server, for finding a caller's address. */
  proxyHops: number;
  /** Per address. Loose, because a whole hospital shares one. */
  signInCallsPerMinute: number;
  /** The STUN and TURN servers of video calls. With none, only a direct path works. */
  relay: { urls: string[]; secret?: string };
  logLevel: string;
  /** The exported web app, or null to serve none. */
  webRoot: string | null;
  /** The training modules and their media. */
  contentRoot: string;
}

const relayUrl = z
  .string()
  .trim()
  .regex(/^(stun|turn)s?:[^\s/]+$/, 'must look like turn:host:3478');

export const environmentSchema = z.object({
  DATABASE_URL: z.string(),
  AUTH_SECRET: z.string().min(16, 'needs at least 16 characters'),
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  AMBULANCE_NUMBER: z
    .string()
    .regex(/^\+?\d{3,15}$/, 'must be digits that a phone can dial')
    .default(DEFAULT_AMBULANCE_NUMBER),
  PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  SIGN_IN_CALLS_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  RELAY_URLS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(relayUrl))
    .default([]),
  RELAY_SECRET: z.string().optional(),
});

/** A browser refuses a TURN server that comes with no password, and so would refuse every call. */
export const serverEnvironmentSchema = environmentSchema.refine(
  ({ RELAY_URLS, RELAY_SECRET }) =>
    RELAY_SECRET || RELAY_URLS.every((url) => url.startsWith('stun')),
  { path: ['RELAY_SECRET'], error: 'not set, though RELAY_URLS names a TURN server' },
);

/** Reads the environment, or ends the process with a line for each variable that is wrong. */
export function readEnvironment<S extends z.ZodType>(schema: S): z.output<S> {
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: ({ input }) => (input === undefined ? 'not set' : undefined),
  });
  if (result.success) return result.data;
  for (const { path, message } of result.error.issues) console.error(`${path.join()}: ${message}`);
  process.exit(1);
}

export const settingsFrom = (environment: z.output<typeof environmentSchema>): Settings => ({
  databaseUrl: environment.DATABASE_URL,
  authSecret: environment.AUTH_SECRET,
  host: environment.HOST,
  port: environment.PORT,
  ambulanceNumber: environment.AMBULANCE_NUMBER,
  proxyHops: environment.PROXY_HOPS,
  signInCallsPerMinute: environment.SIGN_IN_CALLS_PER_MINUTE,
  relay: { urls: environment.RELAY_URLS, secret: environment.RELAY_SECRET },
  logLevel: environment.LOG_LEVEL,
  webRoot: WEB_APP_FOLDER,
  contentRoot: CONTENT_FOLDER,
});
