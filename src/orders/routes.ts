import type { Order, OrderKind } from '@dilasa/core/orders';
import { router } from 'expo-router';

export const MY_ORDERS_PATH = '/care/orders';

export const openMyOrder = (id: string) => router.navigate(`${MY_ORDERS_PATH}/${id}`);

export const openNewOrder = (kind: OrderKind) =>
  router.navigate(`${MY_ORDERS_PATH}/new?kind=${kind}`);

export const openPatientOrder = ({ id, patientId }: Order) =>
  router.push(`/patients/${patientId}/orders/${id}`);

export const openNewOrderForPatient = (patientId: string) =>
  router.navigate(`/patients/${patientId}/order`);
