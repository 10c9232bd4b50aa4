import { MAX_QTY } from '@dilasa/core/orders';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, StepperField } from '@/ui/form';
import type { OrderFieldProps } from './order-form';

export interface QuantityFieldProps extends OrderFieldProps {
  index: number;
  name: string;
}

export function QuantityField({ form, index, name }: QuantityFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="px-4 pb-3">
      <Field form={form} name={`items.${index}.qty`}>
        {({ error, ...field }) => (
          <StepperField
            {...field}
            min={1}
            max={MAX_QTY}
            label={t('orders.form.quantity')}
            accessibilityLabel={t('orders.form.quantityOf', { name })}
            error={error && t('orders.wholeNumber', { min: 1, max: MAX_QTY })}
          />
        )}
      </Field>
    </View>
  );
}
