import { flaggedItems, nextStep, type Order } from '@dilasa/core/orders';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Banner, Button, ConfirmSheet } from '@/ui';
import { useChangeOrder } from '../queries';
import { DiscountSheet } from './DiscountSheet';

/** Moves `order` to its next status, after a confirmation because transitions are irreversible. */
export function NextStepButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mutation = useChangeOrder(order);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const status = nextStep(order.status);
  if (!status) return null;

  const closeSheet = () => setSheetOpen(false);
  const label =
    status === 'confirmed'
      ? t('orders.confirm.action')
      : t('orders.move.action', { status: t(`orders.${order.kind}.status.${status}`) });

  const flaggedNames = flaggedItems(order).map(({ name }) => name);
  const warning = flaggedNames.length > 0 && (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('orders.flag.title', { names: format.list(flaggedNames) })}
      message={t('orders.flag.advice')}
    />
  );

  return (
    <>
      <Button label={label} onPress={() => setSheetOpen(true)} />
      {isSheetOpen &&
        (status === 'confirmed' ? (
          <DiscountSheet confirmsOrder order={order} onClose={closeSheet}>
            {warning}
          </DiscountSheet>
        ) : (
          <ConfirmSheet
            title={`${label}?`}
            message={t('orders.move.detail', { name: order.patientName })}
            confirmLabel={label}
            busy={mutation.isPending}
            error={mutation.error}
            onConfirm={() => mutation.mutate({ status })}
            onClose={closeSheet}
          >
            {warning}
          </ConfirmSheet>
        ))}
    </>
  );
}
