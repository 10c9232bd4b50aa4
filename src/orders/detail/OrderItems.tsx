import { flaggedItems, isOpen, type CheckedItem, type Order } from '@dilasa/core/orders';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { keepWithUnit } from '@/prescriptions/wording';
import { Banner, Row, RowGroup, Section, Text } from '@/ui';
import { formatItemName } from '../format';
import { ORDER_ICONS } from '../icons';
import { NoPrescriptionPill } from '../NoPrescriptionPill';

export function OrderItems({ order }: { order: Order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, status, items, leftOut } = order;
  const flagged = flaggedItems(order);

  function getItemNote({ name, prescribedAs, discontinued }: CheckedItem) {
    if (discontinued) return t('orders.flag.discontinued');
    const hasPrescriptionChanged = isOpen(status) && prescribedAs && prescribedAs !== name;
    return hasPrescriptionChanged ? t('orders.flag.prescribedAs', { name: prescribedAs }) : null;
  }

  return (
    <Section title={t(`orders.${kind}.name`)}>
      <RowGroup>
        {items.map((item, index) => (
          <Row
            key={index}
            icon={ORDER_ICONS[kind]}
            tone={flagged.includes(item) ? 'warning' : 'accent'}
            title={formatItemName(t, item)}
            detail={getItemNote(item)}
            trailing={
              (kind === 'medicine' || item.qty > 1) && <Text variant="strong">× {item.qty}</Text>
            }
          >
            {flagged.includes(item) && (
              <View className="my-1">
                <NoPrescriptionPill />
              </View>
            )}
          </Row>
        ))}
      </RowGroup>
      {leftOut.length > 0 && (
        <Banner
          tone="muted"
          icon={CircleMinus}
          title={t('orders.refill.leftOut')}
          message={t('orders.refill.noLongerPrescribed', {
            names: format.list(leftOut.map(keepWithUnit)),
          })}
        />
      )}
    </Section>
  );
}
