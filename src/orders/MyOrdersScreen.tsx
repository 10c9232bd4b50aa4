import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/session/store';
import { Card, EmptyState, IconButton, Screen, ScreenHeader } from '@/ui';
import { PagedList } from '@/ui/PagedList';
import { OrderRow } from './OrderRow';
import { useOrders } from './queries';
import { openMyOrder, openNewOrder } from './routes';

const openNewMedicineOrder = () => openNewOrder('medicine');

export function MyOrdersScreen() {
  const { t } = useTranslation();
  const addButton = (
    <IconButton icon={Plus} label={t('orders.new')} onPress={openNewMedicineOrder} />
  );

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader back title={t('orders.all')} action={addButton} />}
    >
      <PagedList
        query={useOrders('all', useUser().id)}
        keyOf={({ id }) => id}
        renderItem={(order) => (
          <Card flush>
            <OrderRow order={order} onPress={() => openMyOrder(order.id)} />
          </Card>
        )}
        empty={
          <EmptyState
            icon={Package}
            title={t('orders.none.title')}
            message={t('orders.none.forPatient')}
            action={{ label: t('orders.medicine.order'), onPress: openNewMedicineOrder }}
          />
        }
      />
    </Screen>
  );
}
