import type { Role } from '../people';

/** An order takes these one at a time, and never goes back. */
export const orderSteps = ['requested', 'confirmed', 'dispatched', 'delivered'] as const;
export type OrderStep = (typeof orderSteps)[number];

export const orderStatuses = [...orderSteps, 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** Who may place and cancel an order, and switch its refill. */
export const orderingRoles: readonly Role[] = ['patient', 'care_manager'];

export const nextStep = (status: OrderStatus): OrderStep | undefined =>
  status === 'cancelled' ? undefined : orderSteps[orderSteps.indexOf(status) + 1];

export const isOpen = (status: OrderStatus) => nextStep(status) !== undefined;

export const canCancel = (role: Role, status: OrderStatus) =>
  role === 'patient' ? status === 'requested' : role === 'care_manager' && isOpen(status);
