import type { Patient } from '@dilasa/core/patients';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '@/api/paging';
import { useUser } from '@/session/store';
import { EmptyState, QueryView, RowGroup, Section, ShowMore } from '@/ui';
import { OrderRow } from './OrderRow';
import { useOrders } from './queries';
import { openNewOrderForPatient, openPatientOrder } from './routes';

/** The Orders section of the staff patient page. It is read-only for every role but `care_manager`. */
export function OrdersSection({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const canOrder = useUser().role === 'care_manager';
  const query = useOrders('all', patient.id);
  const orders = itemsOf(query.data);
  const link = {
    icon: Plus,
    label: t('orders.new'),
    onPress: () => openNewOrderForPatient(patient.id),
  };

  return (
    <Section title={t('orders.all')} link={canOrder ? link : undefined}>
      <QueryView query={query}>
        {() =>
          orders.length > 0 ? (
            <>
              <RowGroup>
                {orders.map((order) => (
                  <OrderRow key={order.id} order={order} onPress={() => openPatientOrder(order)} />
                ))}
              </RowGroup>
              <ShowMore query={query} />
            </>
          ) : (
            <EmptyState
              icon={Package}
              title={t('orders.none.title')}
              message={t('orders.none.forStaff')}
            />
          )
        }
      </QueryView>
    </Section>
  );
}
