import { isOpen, type Order } from '@dilasa/core/orders';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/session/store';
import { Row, RowGroup, Section, Text, TextLink } from '@/ui';
import { DiscountSheet } from './DiscountSheet';

export function AddressAndPayment({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { kind, status, address, discountPct } = order;
  const canDiscount = useUser().role === 'care_manager' && isOpen(status);
  const [isSheetOpen, setSheetOpen] = useState(false);

  const changeLink = (
    <TextLink
      label={t('common.change')}
      accessibilityLabel={t('orders.discount.change')}
      onPress={() => setSheetOpen(true)}
    />
  );

  return (
    <Section title={t('orders.addressAndPayment')}>
      <RowGroup>
        <Row icon={MapPin} title={t(`orders.${kind}.address`)}>
          <Text variant="detail" selectable>
            {address}
          </Text>
        </Row>
        {status !== 'cancelled' && (
          <Row icon={Wallet} title={t('orders.payOnDelivery')} trailing={canDiscount && changeLink}>
            {discountPct > 0 ? (
              <Text variant="label" tone="good">
                {t('orders.discount.off', { discountPct })}
              </Text>
            ) : (
              <Text variant="detail">
                {t(`orders.discount.${status === 'requested' ? 'notYet' : 'none'}`)}
              </Text>
            )}
          </Row>
        )}
      </RowGroup>
      {isSheetOpen && <DiscountSheet order={order} onClose={() => setSheetOpen(false)} />}
    </Section>
  );
}
