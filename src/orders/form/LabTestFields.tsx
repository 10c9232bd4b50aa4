import { labTests } from '@dilasa/core/orders';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox, RowGroup, Section } from '@/ui';
import type { OrderFieldProps } from './order-form';

export function LabTestFields({ form }: OrderFieldProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });

  return (
    <Section title={t('orders.form.tests')}>
      <RowGroup>
        {labTests.map(({ key, name }) => {
          const index = fields.findIndex((item) => item.name === name);
          return (
            <Checkbox
              key={key}
              label={t(`labTests.${key}.name`)}
              detail={t(`labTests.${key}.detail`)}
              value={index >= 0}
              onChange={(checked) => (checked ? append({ name, qty: '1' }) : remove(index))}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
