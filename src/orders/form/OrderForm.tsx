import { MAX_ORDER_ITEMS, orderKinds, type OrderKind } from '@dilasa/core/orders';
import type { Patient } from '@dilasa/core/patients';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/i18n/problems';
import { useUser } from '@/session/store';
import {
  Button,
  goBack,
  Row,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  Segmented,
  showToast,
} from '@/ui';
import { DiscardGuard, Field, FieldError, TextField, useSchemaForm } from '@/ui/form';
import { useCreateOrder } from '../queries';
import { MY_ORDERS_PATH } from '../routes';
import { LabTestFields } from './LabTestFields';
import { MedicineFields } from './MedicineFields';
import { orderFormSchema, type ItemDraft } from './order-form';
import { RefillField } from './RefillField';

export function OrderForm({ patient, initialKind }: { patient: Patient; initialKind: OrderKind }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const isOwnOrder = useUser().id === patient.id;
  const mutation = useCreateOrder(patient.id);
  const [id] = useState(randomUUID);
  const form = useSchemaForm(orderFormSchema, {
    id,
    kind: initialKind,
    items: [],
    address: patient.address,
    refillEveryDays: null,
  });
  const [kind, items, address] = useWatch({
    control: form.control,
    name: ['kind', 'items', 'address'],
  });
  const { isSubmitted, isValid } = form.formState;
  // An order has one `kind`. The other kind's items are kept here and restored on switching back.
  const [otherKindItems, setOtherKindItems] = useState<ItemDraft[]>([]);
  const hasCustomAddress = address !== patient.address;
  const hasInput = items.length > 0 || otherKindItems.length > 0 || hasCustomAddress;

  // Navigates in an effect, because `DiscardGuard` must first render with `unsaved` false.
  useEffect(() => {
    if (!mutation.isSuccess) return;
    if (isOwnOrder) router.replace(`${MY_ORDERS_PATH}/${id}`);
    else goBack();
  }, [mutation.isSuccess, isOwnOrder, id]);

  function switchKind(selectedKind: OrderKind) {
    if (selectedKind === kind) return;
    const values = form.getValues();
    setOtherKindItems(values.items);
    form.reset({ ...values, kind: selectedKind, items: otherKindItems });
  }

  const submitForm = form.handleSubmit((order) =>
    mutation.mutate(order, { onSuccess: () => showToast(t('orders.form.placed')) }),
  );

  function getSubmitError() {
    if (!isSubmitted) return undefined;
    if (items.length === 0) return t(`orders.${kind}.chooseOne`);
    if (items.length > MAX_ORDER_ITEMS) return t('orders.form.tooMany', { max: MAX_ORDER_ITEMS });
    if (!isValid) return t('orders.form.checkAbove');
    return mutation.error ? errorText(mutation.error) : undefined;
  }

  return (
    <Screen>
      <ScreenHeader back eyebrow={isOwnOrder ? undefined : patient.name} title={t('orders.new')} />
      <Segmented
        label={t('orders.new')}
        options={orderKinds.map((value) => ({ value, label: t(`orders.${value}.name`) }))}
        value={kind}
        onChange={switchKind}
      />
      {kind === 'medicine' ? (
        <>
          <MedicineFields form={form} patientId={patient.id} />
          <RefillField form={form} hasCustomAddress={hasCustomAddress} />
        </>
      ) : (
        <LabTestFields form={form} />
      )}
      <Section title={t('orders.addressAndPayment')}>
        <Field form={form} name="address">
          {(field) => <TextField {...field} multiline label={t(`orders.${kind}.address`)} />}
        </Field>
        <RowGroup>
          <Row icon={Wallet} title={t('orders.payOnDelivery')} detail={t('orders.form.payment')} />
        </RowGroup>
      </Section>
      <FieldError error={getSubmitError()} />
      <Button label={t('orders.form.place')} busy={mutation.isPending} onPress={submitForm} />
      <DiscardGuard unsaved={hasInput && !mutation.isSuccess} />
    </Screen>
  );
}
