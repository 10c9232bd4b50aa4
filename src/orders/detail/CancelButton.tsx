import { canCancel, type Order } from '@dilasa/core/orders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { useUser } from '@/session/store';
import { Button, Checkbox, ConfirmSheet, RowGroup, showToast } from '@/ui';
import { useCancelOrder } from '../queries';

interface CancelButtonProps {
  order: Order;
  /** From the original order, because a refill order holds no schedule. */
  nextRefillAt: Order['nextRefillAt'];
}

export function CancelButton({ order, nextRefillAt }: CancelButtonProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  const mutation = useCancelOrder(order);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const [stopRefill, setStopRefill] = useState(false);

  function handleSuccess() {
    setSheetOpen(false);
    showToast(t('orders.cancel.done'));
  }

  // The sheet stays mounted when `canCancel` turns false, so that it can show a `wrong_status` error.
  return (
    <>
      {canCancel(role, order.status) && (
        <Button
          variant="dangerOutline"
          className="mt-2"
          label={t('orders.cancel.action')}
          onPress={() => setSheetOpen(true)}
        />
      )}
      <ConfirmSheet
        destructive
        visible={isSheetOpen}
        title={t('orders.cancel.title')}
        message={t(`orders.cancel.${order.appointmentId ? 'withVisit' : 'detail'}`)}
        confirmLabel={t('orders.cancel.action')}
        cancelLabel={t('orders.cancel.keep')}
        busy={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate({ stopRefill }, { onSuccess: handleSuccess })}
        onClose={() => setSheetOpen(false)}
      >
        {nextRefillAt !== null && (
          <RowGroup>
            <Checkbox
              label={t('orders.cancel.stopRefill')}
              detail={
                stopRefill
                  ? t('orders.cancel.refillStops')
                  : t('orders.cancel.refillStays', { date: format.date(nextRefillAt) })
              }
              value={stopRefill}
              onChange={setStopRefill}
            />
          </RowGroup>
        )}
      </ConfirmSheet>
    </>
  );
}
