import { isStaff } from '@dilasa/core/people';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { isAccessDenied, PatientUnavailable } from '@/patients/PatientUnavailable';
import { dial } from '@/platform/dialler';
import { useUser } from '@/session/store';
import { IconButton, QueryView, Screen, ScreenHeader } from '@/ui';
import { useOrder } from '../queries';
import { OrderDetails } from './OrderDetails';

interface OrderPageProps {
  orderId: string;
  hasBackButton: boolean;
}

export function OrderPage({ orderId, hasBackButton }: OrderPageProps) {
  const { t } = useTranslation();
  const isStaffUser = isStaff(useUser().role);
  const query = useOrder(orderId);
  // `query.data` keeps the cached order after access is revoked, so it is hidden explicitly.
  const isDenied = isAccessDenied(query.error);
  const order = isDenied ? undefined : query.data;
  const title = order ? t(`orders.${order.kind}.title`) : t('orders.one');

  return (
    <Screen wide={isStaffUser}>
      {isStaffUser && order ? (
        <ScreenHeader
          back={hasBackButton}
          eyebrow={title}
          title={order.patientName}
          action={
            <IconButton
              icon={Phone}
              label={t('common.callPerson', { name: order.patientName })}
              onPress={() => void dial(order.patientPhone)}
            />
          }
        />
      ) : (
        <ScreenHeader back={hasBackButton} title={title} />
      )}
      {isDenied && isStaffUser ? (
        <PatientUnavailable />
      ) : (
        <QueryView query={query}>{(data) => <OrderDetails key={data.id} order={data} />}</QueryView>
      )}
    </Screen>
  );
}
