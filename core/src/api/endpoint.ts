import type { z } from 'zod';

/** One HTTP call under `/api`. The server implements it and the app calls it from this one value. */
export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/${string}`;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

export type Endpoints = Record<string, Endpoint>;

type PartOf<E> = Extract<keyof E, 'params' | 'query' | 'body'>;

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = { [Part in PartOf<E>]: z.input<E[Part]> };

/** What a handler receives: the request, validated and cleaned. */
export type ParsedRequestOf<E extends Endpoint> = { [Part in PartOf<E>]: z.output<E[Part]> };

export type ResponseOf<E extends Endpoint> = z.output<E['response']>;
