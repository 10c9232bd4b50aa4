import { labTests, type OrderItem } from '@dilasa/core/orders';
import type { TFunction } from 'i18next';
import { keepWithUnit } from '@/prescriptions/wording';

const STANDARD_REFILL_INTERVALS_DAYS = [15, 30, 60, 90];

/** Translates a `name` that is in `labTests`. Any other name is shown untranslated. */
export function formatItemName(t: TFunction, { name }: Pick<OrderItem, 'name'>) {
  const labTest = labTests.find((candidate) => candidate.name === name);
  return labTest ? t(`labTests.${labTest.key}.name`) : keepWithUnit(name);
}

/** Returns, for example, `Aspirin 75 mg and 2 more`. */
export function formatOrderSummary(t: TFunction, { items }: { items: OrderItem[] }) {
  const [first = '', ...others] = items.map((item) => formatItemName(t, item));
  return others.length > 0 ? t('orders.andMore', { first, more: others.length }) : first;
}

/** Includes `selectedDays` even if it is not a standard interval, as the API accepts 1 to 365. */
export function getRefillIntervalOptions(t: TFunction, selectedDays: number) {
  const intervals = new Set([...STANDARD_REFILL_INTERVALS_DAYS, selectedDays]);
  return [...intervals].map((days) => ({
    value: days,
    label: t('orders.refill.every', { count: days }),
  }));
}
