import { useLocalSearchParams } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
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
  // `not_found` on a refetch means that access was revoked, so the cached order is hidden.
  const order = query.error?.code === 'not_found' ? undefined : query.data;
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
      <QueryView query={{ ...query, data: order }}>
        {(loaded) => <OrderDetails key={loaded.id} order={loaded} />}
      </QueryView>
    </Screen>
  );
}
