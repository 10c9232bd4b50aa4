import type { Order } from '@dilasa/core/orders';
import { useUser } from '@/session/store';
import { QueryView } from '@/ui';
import { useOrder } from '../queries';
import { AddressAndPayment } from './AddressAndPayment';
import { CancelButton } from './CancelButton';
import { LabVisit } from './LabVisit';
import { NextStepButton } from './NextStepButton';
import { OrderItems } from './OrderItems';
import { OrderTimeline } from './OrderTimeline';
import { RefillSchedule } from './RefillSchedule';

/** Every section of `order`, with the controls that the user's role allows. */
export function OrderDetails({ order }: { order: Order }) {
  const { role } = useUser();
  const originalOrderQuery = useOrder(order.refillOfId ?? order.id);

  return (
    <>
      <OrderTimeline order={order}>
        {/* `key` remounts the button on a status change, which closes its confirmation sheet. */}
        {role === 'care_manager' && <NextStepButton key={order.status} order={order} />}
      </OrderTimeline>
      {order.kind === 'lab_test' && <LabVisit order={order} />}
      <OrderItems order={order} />
      <AddressAndPayment order={order} />
      <QueryView query={originalOrderQuery}>
        {(originalOrder) => (
          <>
            {order.kind === 'medicine' && <RefillSchedule originalOrder={originalOrder} />}
            <CancelButton order={order} nextRefillAt={originalOrder.nextRefillAt} />
          </>
        )}
      </QueryView>
    </>
  );
}
