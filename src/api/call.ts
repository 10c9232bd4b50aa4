import type { Endpoint, RequestOf, ResponseOf } from '@dilasa/core/api';
import { SECOND } from '@dilasa/core/time';
import axios from 'axios';
import { expireSession, useSession } from '@/session/store';
import { ApiError, toApiError } from './api-error';
import { SERVER_URL } from './server-url';

const TIMEOUT = 15 * SECOND;

interface CallOptions {
  /** In milliseconds. */
  timeout?: number;
  signal?: AbortSignal;
}

interface AnyRequest extends CallOptions {
  params?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

/** An endpoint that takes nothing can be called with nothing. */
type Arguments<E extends Endpoint> = keyof RequestOf<E> extends never
  ? [request?: CallOptions]
  : [request: RequestOf<E> & CallOptions];

/** Calls one of core's endpoints as the signed-in person. Rejects only with an `ApiError`. */
export function call<E extends Endpoint>(
  endpoint: E,
  ...request: Arguments<E>
): Promise<ResponseOf<E>>;
export async function call({ method, path }: Endpoint, request: AnyRequest = {}) {
  const { params = {}, query, body, timeout = TIMEOUT, signal } = request;
  const { token } = useSession.getState();
  try {
    const { data } = await axios.request<unknown>({
      method,
      baseURL: `${SERVER_URL}/api`,
      url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
      params: query,
      // Phones label a write with no body as a form, which the server refuses.
      data: body ?? (method === 'GET' || method === 'DELETE' ? undefined : {}),
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout,
      signal,
      transitional: { clarifyTimeoutError: true },
    });
    // A Wi-Fi sign-in page answers 200 to anything, and must not pass for a saved reading.
    if (typeof data !== 'object') throw new ApiError('offline');
    return data;
  } catch (cause) {
    const error = toApiError(cause);
    if (token && error.code === 'unauthenticated') expireSession(token);
    throw error;
  }
}
