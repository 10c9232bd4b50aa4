import {
  ordersApi,
  type NewOrder,
  type Order,
  type OrderChange,
  type OrderView,
  type Refill,
  type VisitBooking,
} from '@dilasa/core/orders';
import type { Topic } from '@dilasa/core/realtime';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { call } from '@/api/call';
import { byCursor } from '@/api/paging';
import { recordKey } from '@/api/record';
import { useRecordWrite } from '@/api/record-write';

// An order includes the patient's name and flags derived from their prescriptions.
const TOPICS = ['orders', 'prescriptions', 'patient'] as const;

const getOrderKey = (id: string) => [...recordKey('order', TOPICS), id];

/** Lists the orders of `patientId`, or of all the user's patients if it is omitted. */
export const useOrders = (view: OrderView, patientId?: string) =>
  useInfiniteQuery({
    queryKey: [...recordKey('orders', TOPICS, patientId), view],
    queryFn: ({ pageParam: cursor }) =>
      call(ordersApi.list, { query: { patientId, view, cursor } }),
    ...byCursor,
  });

export const useRequestedOrderCount = () => useOrders('requested').data?.pages[0]?.requestedCount;

export const useOrder = (id: string) =>
  useQuery({ queryKey: getOrderKey(id), queryFn: () => call(ordersApi.get, { params: { id } }) });

/** Caches the response before the refetch, so that no button offers a stale status transition. */
function useOrderMutation<Input>(
  patientId: string,
  write: (input: Input) => Promise<Order>,
  topics: Topic[] = ['orders'],
) {
  const client = useQueryClient();
  return useRecordWrite(patientId, topics, async (input: Input) => {
    const order = await write(input);
    client.setQueryData(getOrderKey(order.id), order);
    return order;
  });
}

export const useCreateOrder = (patientId: string) =>
  useOrderMutation(patientId, (order: NewOrder) =>
    call(ordersApi.place, { body: { ...order, patientId } }),
  );

export const useChangeOrder = ({ id, patientId }: Order) =>
  useOrderMutation(patientId, (body: OrderChange) =>
    call(ordersApi.change, { params: { id }, body }),
  );

export const useBookVisit = ({ id, patientId }: Order) =>
  useOrderMutation(
    patientId,
    (body: VisitBooking) => call(ordersApi.bookVisit, { params: { id }, body }),
    ['orders', 'appointments'],
  );

export const useCancelOrder = ({ id, patientId }: Order) =>
  useOrderMutation(patientId, (body: { stopRefill: boolean }) =>
    call(ordersApi.cancel, { params: { id }, body }),
  );

export const useSetRefill = ({ id, patientId }: Order) =>
  useOrderMutation(patientId, (body: Refill) =>
    call(ordersApi.setRefill, { params: { id }, body }),
  );
