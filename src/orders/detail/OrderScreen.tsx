import { useLocalSearchParams } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { isAccessDenied, PatientUnavailable } from '@/patients/PatientUnavailable';
import { dial } from '@/platform/dialler';
import { useUser } from '@/session/store';
import { IconButton, QueryView, Screen, ScreenHeader, useWide } from '@/ui';
import { useOrder } from '../queries';
import { OrderDetails } from './OrderDetails';

/** An order in the patient's Care tab, or in the care manager's queue. */
export function OrderScreen() {
  const { t } = useTranslation();
  const isWide = useWide();
  const isCareManager = useUser().role === 'care_manager';
  const query = useOrder(useLocalSearchParams<{ id: string }>().id);
  // `query.data` keeps the cached order after access is revoked, so it is hidden explicitly.
  const isDenied = isAccessDenied(query.error);
  const order = isDenied ? undefined : query.data;
  const title = order ? t(`orders.${order.kind}.title`) : t('orders.one');

  return (
    <Screen wide={isCareManager}>
      {isCareManager && order ? (
        <ScreenHeader
          back={!isWide}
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
        <ScreenHeader back={!(isCareManager && isWide)} title={title} />
      )}
      {isDenied && isCareManager ? (
        <PatientUnavailable />
      ) : (
        <QueryView query={query}>{(data) => <OrderDetails key={data.id} order={data} />}</QueryView>
      )}
    </Screen>
  );
}
