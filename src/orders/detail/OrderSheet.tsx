import { useTranslation } from 'react-i18next';
import { QueryView, Sheet } from '@/ui';
import { useOrder } from '../queries';
import { OrderDetails } from './OrderDetails';

export function OrderSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet tall title={t('orders.one')} onClose={onClose}>
      <QueryView query={useOrder(id)}>{(order) => <OrderDetails order={order} />}</QueryView>
    </Sheet>
  );
}
