import {
  MAX_REFILL_DAYS,
  orderingRoles,
  refillOf,
  SUPPLY_DAYS,
  type Order,
} from '@dilasa/core/orders';
import { shiftDay } from '@dilasa/core/time';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { usePatient } from '@/patients/patient-query';
import { useUser } from '@/session/store';
import { ErrorBanner, Row, RowGroup, Section, Switch } from '@/ui';
import { DayField, PickerField } from '@/ui/form';
import { useSetRefill } from '../queries';
import { getRefillIntervalOptions } from '../format';

export function RefillSchedule({ originalOrder }: { originalOrder: Order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { role } = useUser();
  const patient = usePatient(originalOrder.patientId).data;
  const mutation = useSetRefill(originalOrder);
  // Optimistic update: pending values override the saved ones.
  const pendingChange = mutation.isPending ? mutation.variables : undefined;
  const { refillEveryDays, nextRefillAt } = { ...originalOrder, ...pendingChange };
  const isEveryItemDiscontinued = refillOf(originalOrder.items).items.length === 0;
  const canChange = orderingRoles.includes(role) && !isEveryItemDiscontinued;

  function getScheduleText() {
    if (isEveryItemDiscontinued) return t('orders.refill.allDiscontinued');
    if (!nextRefillAt) return t(canChange ? 'orders.refill.explained' : 'orders.refill.off');
    if (patient && patient.status !== 'active') return t('orders.refill.onHold');
    return t('orders.refill.nextOn', { date: format.date(nextRefillAt) });
  }

  function changeInterval(days: number) {
    // Saving an interval resets a next day that the user chose.
    if (days !== refillEveryDays) mutation.mutate({ refillEveryDays: days });
  }

  return (
    <Section title={t('orders.refill.title')}>
      <RowGroup>
        {canChange ? (
          <Switch
            label={t('orders.refill.switch')}
            detail={getScheduleText()}
            value={refillEveryDays !== null}
            onChange={(isEnabled) =>
              mutation.mutate({ refillEveryDays: isEnabled ? SUPPLY_DAYS : null })
            }
          />
        ) : (
          <Row icon={Repeat} title={t('orders.refill.switch')} detail={getScheduleText()} />
        )}
      </RowGroup>
      <ErrorBanner error={mutation.error} />
      {canChange && refillEveryDays !== null && nextRefillAt !== null && (
        <>
          <PickerField
            label={t('orders.refill.howOften')}
            options={getRefillIntervalOptions(t, refillEveryDays)}
            value={refillEveryDays}
            hint={
              refillEveryDays === SUPPLY_DAYS
                ? undefined
                : t('orders.refill.checkQuantities', { days: refillEveryDays })
            }
            onChange={changeInterval}
          />
          <DayField
            label={t('orders.refill.next')}
            min={today}
            max={shiftDay(today, MAX_REFILL_DAYS)}
            value={nextRefillAt}
            onChange={(day) => mutation.mutate({ refillEveryDays, nextRefillAt: day })}
          />
        </>
      )}
    </Section>
  );
}
