import { SUPPLY_DAYS } from '@dilasa/core/orders';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section, Switch } from '@/ui';
import { Field, PickerField } from '@/ui/form';
import { getRefillIntervalOptions } from '../format';
import type { OrderFieldProps } from './order-form';

interface RefillFieldProps extends OrderFieldProps {
  /** The order's address differs from the home address, which refills always use. */
  hasCustomAddress: boolean;
}

export function RefillField({ form, hasCustomAddress }: RefillFieldProps) {
  const { t } = useTranslation();

  function getHint(days: number) {
    const hints: string[] = [];
    if (days !== SUPPLY_DAYS) hints.push(t('orders.refill.checkQuantities', { days }));
    if (hasCustomAddress) hints.push(t('orders.refill.homeAddressHint'));
    return hints.join(' ');
  }

  return (
    <Field form={form} name="refillEveryDays">
      {({ value: days = null, onChange }) => (
        <Section title={t('orders.refill.title')}>
          <RowGroup>
            <Switch
              label={t('orders.refill.switch')}
              detail={t('orders.refill.explained')}
              value={days !== null}
              onChange={(isEnabled) => onChange(isEnabled ? SUPPLY_DAYS : null)}
            />
          </RowGroup>
          {days !== null && (
            <PickerField
              label={t('orders.refill.howOften')}
              hint={getHint(days)}
              options={getRefillIntervalOptions(t, days)}
              value={days}
              onChange={onChange}
            />
          )}
        </Section>
      )}
    </Field>
  );
}
