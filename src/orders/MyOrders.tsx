import { isOpen, orderKinds, refillOf, type Order } from '@dilasa/core/orders';
import type { Patient } from '@dilasa/core/patients';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { itemsOf } from '@/api/paging';
import { useFormat } from '@/i18n/format';
import {
  Card,
  Grid,
  Icon,
  IconTile,
  QueryView,
  Row,
  RowGroup,
  Section,
  ShowMore,
  Text,
} from '@/ui';
import { formatOrderSummary } from './format';
import { ORDER_ICONS } from './icons';
import { OrderRow } from './OrderRow';
import { useOrders } from './queries';
import { MY_ORDERS_PATH, openMyOrder, openNewOrder } from './routes';

/** The Care tab's orders section: open orders, scheduled refills and links to the order form. */
export function MyOrders({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const query = useOrders('current', patient.id);

  return (
    <Section
      title={t('orders.title')}
      link={{ label: t('orders.all'), onPress: () => router.navigate(MY_ORDERS_PATH) }}
    >
      <QueryView query={query}>
        {(data) => <CurrentOrders orders={itemsOf(data)} patient={patient} />}
      </QueryView>
      <ShowMore query={query} />
      <Grid>
        {orderKinds.map((kind) => (
          <Card key={kind} className="grow gap-3" onPress={() => openNewOrder(kind)}>
            <View className="flex-row justify-between">
              <IconTile icon={ORDER_ICONS[kind]} />
              <Icon icon={Plus} tone="accent" />
            </View>
            <Text variant="strong">{t(`orders.${kind}.order`)}</Text>
          </Card>
        ))}
      </Grid>
    </Section>
  );
}

function CurrentOrders({ orders, patient }: { orders: Order[]; patient: Patient }) {
  if (orders.length === 0) return null;
  const openOrders = orders.filter(({ status }) => isOpen(status));

  return (
    <RowGroup>
      {openOrders.map((order) => (
        <OrderRow key={order.id} order={order} onPress={() => openMyOrder(order.id)} />
      ))}
      {orders.map((order) => (
        <NextRefillRow key={order.id} order={order} patient={patient} />
      ))}
    </RowGroup>
  );
}

function NextRefillRow({ order, patient }: { order: Order; patient: Patient }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (order.nextRefillAt === null) return null;

  const refill = refillOf(order.items);
  const title =
    patient.status === 'active'
      ? t('orders.refill.nextTitle', { date: format.date(order.nextRefillAt) })
      : t('orders.refill.onHoldTitle');

  return (
    <Row
      icon={Repeat}
      title={title}
      detail={
        refill.items.length > 0 ? formatOrderSummary(t, refill) : t('orders.refill.allDiscontinued')
      }
      onPress={() => openMyOrder(order.id)}
    />
  );
}
