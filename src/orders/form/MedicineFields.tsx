import { SUPPLY_DAYS } from '@dilasa/core/orders';
import type { Drug, Prescription } from '@dilasa/core/prescriptions';
import Search from 'lucide-react-native/icons/search';
import { Fragment, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/api/clock';
import { itemsOf } from '@/api/paging';
import { usePrescriptions } from '@/prescriptions/queries';
import { Button, QueryView, RowGroup, Section, Text } from '@/ui';
import { MedicineSearchSheet } from './MedicineSearchSheet';
import { createDrugDraft, createPrescriptionDraft, type OrderFieldProps } from './order-form';
import { OtherMedicine } from './OtherMedicine';
import { PrescribedMedicine } from './PrescribedMedicine';
import { QuantityField } from './QuantityField';

const NO_AUTOFOCUS = { shouldFocus: false };

export function MedicineFields({ form, patientId }: OrderFieldProps & { patientId: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const query = usePrescriptions(patientId);
  const prescriptions = itemsOf(query.data).reverse();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
  const [isSearchOpen, setSearchOpen] = useState(false);

  const findItemIndex = ({ id }: Prescription) =>
    fields.findIndex((item) => item.prescriptionId === id);

  function addPrescriptions(selected: Prescription[]) {
    const drafts = selected
      .filter((prescription) => findItemIndex(prescription) < 0)
      .map((prescription) => createPrescriptionDraft(prescription, today));
    append(drafts, NO_AUTOFOCUS);
  }
  const addDrug = (drug: Drug) => append(createDrugDraft(drug), NO_AUTOFOCUS);
  const selectAllLink = {
    label: t('orders.form.all'),
    onPress: () => addPrescriptions(prescriptions),
  };

  return (
    <>
      <Section
        title={t('orders.form.prescribed')}
        link={prescriptions.length > 1 ? selectAllLink : undefined}
      >
        <QueryView query={query}>
          {() => (
            <Text variant="detail">
              {prescriptions.length > 0
                ? t('orders.form.supply', { days: SUPPLY_DAYS })
                : t('orders.form.nonePrescribed')}
            </Text>
          )}
        </QueryView>
        {prescriptions.length > 0 && (
          <RowGroup>
            {prescriptions.map((prescription) => {
              const index = findItemIndex(prescription);
              const item = fields[index];
              return (
                <Fragment key={prescription.id}>
                  <PrescribedMedicine
                    prescription={prescription}
                    checked={item !== undefined}
                    onChange={(checked) =>
                      checked ? addPrescriptions([prescription]) : remove(index)
                    }
                  />
                  {item && <QuantityField form={form} index={index} name={item.name} />}
                </Fragment>
              );
            })}
          </RowGroup>
        )}
      </Section>
      <Section title={t('orders.form.others')}>
        {fields.map((item, index) => {
          // An item whose prescription is stopped while the form is open moves here to stay visible.
          if (prescriptions.some(({ id }) => id === item.prescriptionId)) return null;
          return (
            <OtherMedicine
              key={item.id}
              form={form}
              index={index}
              name={item.name}
              onRemove={() => remove(index)}
            />
          );
        })}
        <Button
          variant="outline"
          icon={Search}
          label={t('orders.form.search')}
          onPress={() => setSearchOpen(true)}
        />
      </Section>
      {isSearchOpen && (
        <MedicineSearchSheet
          prescriptions={prescriptions}
          onPickPrescribed={(prescription) => addPrescriptions([prescription])}
          onPickOther={addDrug}
          onClose={() => setSearchOpen(false)}
        />
      )}
    </>
  );
}
