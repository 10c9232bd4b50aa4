import { z } from 'zod';
import { idParams, pageOf, pageQuery, patientQuery, type Endpoints } from '../api';
import { newOrderSchema, orderChangeSchema, orderSchema } from './order';
import { refillSchema } from './refill';
import { visitBookingSchema } from './visit';

/** `current` is what is open, or has its refill on. */
export const orderViews = ['all', 'current', 'requested', 'under_way', 'finished'] as const;
export type OrderView = (typeof orderViews)[number];

export const ordersApi = {
  list: {
    summary: "One patient's orders or all of yours: newest first, but the longest wait in a queue",
    method: 'GET',
    path: '/orders',
    query: patientQuery.extend({ ...pageQuery.shape, view: z.enum(orderViews).default('all') }),
    response: pageOf(orderSchema).extend({ requestedCount: z.number() }),
  },
  get: {
    summary: 'An order with its timeline',
    method: 'GET',
    path: '/orders/:id',
    params: idParams,
    response: orderSchema,
  },
  place: {
    summary: 'Order medicines or lab tests',
    method: 'POST',
    path: '/orders',
    body: newOrderSchema,
    response: orderSchema,
  },
  change: {
    summary: "Move an order to its next status, set its discount, or link a lab test's visit",
    method: 'PATCH',
    path: '/orders/:id',
    params: idParams,
    body: orderChangeSchema,
    response: orderSchema,
  },
  bookVisit: {
    summary: "Book a lab test order's visit, which also confirms the order",
    method: 'POST',
    path: '/orders/:id/visit',
    params: idParams,
    body: visitBookingSchema,
    response: orderSchema,
  },
  cancel: {
    summary: 'Cancel an order with its visit and, if asked, its refill',
    method: 'POST',
    path: '/orders/:id/cancel',
    params: idParams,
    body: z.object({ stopRefill: z.boolean().default(false) }),
    response: orderSchema,
  },
  setRefill: {
    summary: "Switch an original medicine order's refill on or off, or change its timing",
    method: 'PUT',
    path: '/orders/:id/refill',
    params: idParams,
    body: refillSchema,
    response: orderSchema,
  },
} satisfies Endpoints;
