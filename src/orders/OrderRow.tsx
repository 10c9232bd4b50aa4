import { flaggedItems, type Order } from '@dilasa/core/orders';
import { isStaff } from '@dilasa/core/people';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { useUser } from '@/session/store';
import { Row, StatusPill } from '@/ui';
import { formatOrderSummary } from './format';
import { ORDER_ICONS } from './icons';
import { NoPrescriptionPill } from './NoPrescriptionPill';
import { OrderPill } from './OrderPill';

interface OrderRowProps {
  order: Order;
  onPress: () => void;
  /** Uses the patient's name as the title, for a list that spans patients. */
  showPatientName?: boolean;
}

export function OrderRow({ order, onPress, showPatientName = false }: OrderRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isFlagged = isStaff(useUser().role) && flaggedItems(order).length > 0;
  const { kind, patientName, createdAt, refillOfId, nextRefillAt } = order;
  const summary = formatOrderSummary(t, order);
  const kindLabel = refillOfId ? t('orders.refill.title') : t(`orders.${kind}.name`);

  return (
    <Row
      icon={ORDER_ICONS[kind]}
      title={showPatientName ? patientName : summary}
      detail={`${showPatientName ? summary : kindLabel} · ${format.day(createdAt, now)}`}
      trailing={showPatientName ? null : undefined}
      onPress={onPress}
    >
      <View className="mb-1 mt-1.5 flex-row flex-wrap gap-1.5">
        <OrderPill order={order} />
        {isFlagged && <NoPrescriptionPill />}
        {!showPatientName && nextRefillAt !== null && (
          <StatusPill
            tone="accent"
            icon={Repeat}
            label={t('orders.refill.on', { date: format.date(nextRefillAt) })}
          />
        )}
      </View>
    </Row>
  );
}
