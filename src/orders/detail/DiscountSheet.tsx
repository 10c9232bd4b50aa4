import { typedNumber } from '@dilasa/core/input';
import { discountSchema, MAX_DISCOUNT_PCT, type Order } from '@dilasa/core/orders';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, ErrorBanner, Sheet } from '@/ui';
import { Field, NumberField, useSchemaForm } from '@/ui/form';
import { useChangeOrder } from '../queries';

const discountFormSchema = z.object({
  discountPct: z
    .string()
    .overwrite((text) => text.replace(/%\s*$/, ''))
    .pipe(typedNumber('whole'))
    .pipe(discountSchema),
});

interface DiscountSheetProps extends PropsWithChildren {
  order: Order;
  /** Saving the discount also confirms the order. */
  confirmsOrder?: boolean;
  onClose: () => void;
}

export function DiscountSheet({ order, confirmsOrder, onClose, children }: DiscountSheetProps) {
  const { t } = useTranslation();
  const mutation = useChangeOrder(order);
  const form = useSchemaForm(discountFormSchema, { discountPct: String(order.discountPct) });
  const rangeHint = t('orders.wholeNumber', { min: 0, max: MAX_DISCOUNT_PCT });
  const submitForm = form.handleSubmit(({ discountPct }) =>
    mutation.mutate(
      { discountPct, status: confirmsOrder ? 'confirmed' : undefined },
      { onSuccess: onClose },
    ),
  );

  return (
    <Sheet
      title={t(confirmsOrder ? 'orders.confirm.title' : 'orders.discount.change')}
      holdOpen={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t(confirmsOrder ? 'orders.confirm.action' : 'common.save')}
          busy={mutation.isPending}
          onPress={submitForm}
        />
      }
    >
      {children}
      <Field form={form} name="discountPct">
        {({ error, ...field }) => (
          <NumberField
            {...field}
            selectTextOnFocus
            label={t('orders.discount.label')}
            unit="%"
            hint={rangeHint}
            error={error && rangeHint}
            onSubmitEditing={() => void submitForm()}
          />
        )}
      </Field>
      <ErrorBanner error={mutation.error} />
    </Sheet>
  );
}
