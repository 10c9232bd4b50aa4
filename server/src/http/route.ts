import { check, type Endpoint, type ParsedRequestOf, type ResponseOf } from '@dilasa/core/api';
import type { Rule } from '../access/policy';
import type { Session } from '../auth/sessions';
import type { Services } from '../services';
import { transact, withoutTransaction, type Work } from '../work';
import { Refused } from './refusal';

const PARTS = ['params', 'query', 'body'] as const;
type RawRequest = Record<(typeof PARTS)[number], unknown>;

type Answer<E extends Endpoint> = ResponseOf<E> | Promise<ResponseOf<E>>;

export interface Route {
  endpoint: Endpoint;
  requiresToken: boolean;
  answer(services: Services, request: RawRequest, session: Session | null): Promise<unknown>;
}

function parseRequest<E extends Endpoint>(endpoint: E, raw: RawRequest): ParsedRequestOf<E> {
  const parsed: Partial<RawRequest> = {};
  for (const part of PARTS) {
    const schema = endpoint[part];
    if (!schema) continue;
    const result = check(schema, raw[part] ?? {});
    if (!result.ok) throw new Refused('invalid', result.fields);
    parsed[part] = result.value;
  }
  return parsed as ParsedRequestOf<E>;
}

/**
 * An endpoint behind an access rule. A write runs with its rule in one transaction, so that no
 * change of care team can fall between the two. A handler that opts out must ensure that itself.
 */
export function route<E extends Endpoint, Grant>(
  endpoint: E,
  rule: Rule<NoInfer<ParsedRequestOf<E>>, Grant>,
  handle: (work: Work, request: ParsedRequestOf<E> & Grant, services: Services) => Answer<E>,
  { inTransaction = endpoint.method !== 'GET' } = {},
): Route {
  return {
    endpoint,
    requiresToken: true,
    async answer(services, raw, session) {
      if (!session) throw new Refused('unauthenticated');
      const request = parseRequest(endpoint, raw);
      const run = async (work: Work) =>
        handle(work, { ...request, ...(await rule(work, session, request)) }, services);
      return inTransaction ? transact(services, run) : run(withoutTransaction(services));
    },
  };
}

/** An endpoint that needs no token. */
export function publicRoute<E extends Endpoint>(
  endpoint: E,
  handle: (services: Services, request: ParsedRequestOf<E>) => Answer<E>,
): Route {
  return {
    endpoint,
    requiresToken: false,
    answer: async (services, raw) => handle(services, parseRequest(endpoint, raw)),
  };
}
