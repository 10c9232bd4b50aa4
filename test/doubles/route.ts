import type { Endpoint, ParsedRequestOf, Refusal, ResponseOf } from '@dilasa/core/api';
import type { User } from '@dilasa/core/people';
import type { emptyRecord } from './record';

export type ServerState = ReturnType<typeof emptyRecord> & {
  emit(name: string, payload: unknown): void;
};

export type Handler<E extends Endpoint> = (
  server: ServerState,
  request: ParsedRequestOf<E> & { user: User },
) => ResponseOf<E> | Promise<ResponseOf<E>>;

export const route = <E extends Endpoint>(endpoint: E, handle: Handler<E>) => ({
  endpoint,
  handle,
});

export const onePage = <Item>(items: Item[]) => ({ items, nextCursor: null });

export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(code: Refusal['code'], fields?: Refusal['fields']) {
    super(code);
    this.refusal = { code, message: code, fields };
  }
}
