import { isStaff } from '@dilasa/core/people';
import { useTranslation } from 'react-i18next';
import { openLink } from '@/notifications/links';
import { FamilyContacts } from '@/patients/FamilyContacts';
import { isAccessDenied, PatientUnavailable } from '@/patients/PatientUnavailable';
import { useUser } from '@/session/store';
import { QueryView, Screen, ScreenHeader } from '@/ui';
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
        <ScreenHeader back={hasBackButton} eyebrow={title} title={order.patientName} />
      ) : (
        <ScreenHeader back={hasBackButton} title={title} />
      )}
      {isDenied && isStaffUser ? (
        <PatientUnavailable />
      ) : (
        <QueryView query={query}>{(data) => <OrderDetails key={data.id} order={data} />}</QueryView>
      )}
      {isStaffUser && order && (
        <FamilyContacts
          patient={{ id: order.patientId, name: order.patientName, phone: order.patientPhone }}
          link={{
            label: t('prescriptions.title'),
            onPress: () => openLink(`/patients/${order.patientId}?section=prescriptions`),
          }}
        />
      )}
    </Screen>
  );
}
