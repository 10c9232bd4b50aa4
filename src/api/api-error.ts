import { refusalSchema, type FieldProblem, type RefusalCode } from '@dilasa/core/api';
import { AxiosError, isAxiosError } from 'axios';

export type ErrorCode = RefusalCode | 'offline' | 'timeout' | 'unexpected';

const TRANSIENT: readonly ErrorCode[] = [
  'offline',
  'timeout',
  'rate_limited',
  'unavailable',
  'server_error',
];

/** Every way in which a call can fail. `useErrorText` words it. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  /** The problem of each refused field, keyed by its path. */
  readonly fields: Record<string, FieldProblem>;

  constructor(code: ErrorCode, fields: Record<string, FieldProblem> = {}) {
    super(code);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
  }

  /** The same call may well succeed later. */
  get isTransient() {
    return TRANSIENT.includes(this.code);
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('unexpected');
  if (!error.response) {
    return new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
  }
  // Any other answer comes from something in between, such as a balancer with no server behind it.
  const { data: refusal } = refusalSchema.safeParse(error.response.data);
  return new ApiError(refusal?.code ?? 'unavailable', refusal?.fields);
}
