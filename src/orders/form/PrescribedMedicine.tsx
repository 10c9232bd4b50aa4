import { isOpen } from '@dilasa/core/orders';
import { medicineName, type Prescription } from '@dilasa/core/prescriptions';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '@/api/paging';
import { useFormat } from '@/i18n/format';
import { directionsOf, keepWithUnit } from '@/prescriptions/wording';
import { Checkbox } from '@/ui';
import { useOrders } from '../queries';

interface PrescribedMedicineProps {
  prescription: Prescription;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** A checkbox for `prescription`, with a warning if an open order or a refill already has it. */
export function PrescribedMedicine({ prescription, checked, onChange }: PrescribedMedicineProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const currentOrders = itemsOf(useOrders('current', prescription.patientId).data);

  function getDuplicateWarning() {
    const orders = currentOrders.filter(({ items }) =>
      items.some(({ prescriptionId }) => prescriptionId === prescription.id),
    );
    if (orders.some(({ status }) => isOpen(status))) return t('orders.form.alreadyOrdered');

    const [earliestRefillDay] = orders.flatMap(({ nextRefillAt }) => nextRefillAt ?? []).sort();
    if (!earliestRefillDay) return null;
    return t('orders.form.alreadyRefills', { date: format.date(earliestRefillDay) });
  }

  const directions = directionsOf(t, prescription);
  const warning = getDuplicateWarning();

  return (
    <Checkbox
      label={keepWithUnit(medicineName(prescription))}
      detail={warning ? `${directions}\n${warning}` : directions}
      value={checked}
      onChange={onChange}
    />
  );
}
