import { isOpen, orderSteps, type Order } from '@dilasa/core/orders';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { useUser } from '@/session/store';
import { Card, Icon, Text, Tick } from '@/ui';

/** The completed and remaining statuses of `order`. `children` render below the list. */
export function OrderTimeline({ order, children }: PropsWithChildren<{ order: Order }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isOwnOrder = useUser().id === order.patientId;
  const { kind, timeline } = order;

  function formatEntry({ status, at, by }: Order['timeline'][number]) {
    const timestamp = format.dayTime(at, now);
    // Only the care manager can set the other statuses, so their actor is omitted.
    if (status !== 'requested' && status !== 'cancelled') return timestamp;
    if (by === 'patient' && isOwnOrder) return timestamp;
    const actor = by ? t(`common.roles.${by}`) : t('orders.refill.switch');
    return `${timestamp} · ${actor}`;
  }

  const remainingStatuses = isOpen(order.status) ? orderSteps.slice(timeline.length) : [];
  const steps = [
    ...timeline.map((entry) => ({
      status: entry.status,
      isDone: true,
      caption: formatEntry(entry),
    })),
    ...remainingStatuses.map((status) => ({ status, isDone: false, caption: t('orders.notYet') })),
  ];

  return (
    <Card className="gap-4">
      {isOwnOrder && (
        <Text variant="subheading" aria-live="polite">
          {t(`orders.${kind}.statusMessage.${order.status}`)}
        </Text>
      )}
      <View role="list" className="gap-3">
        {steps.map(({ status, isDone, caption }, index) => {
          const nextStep = steps[index + 1];
          return (
            <View key={status} role="listitem" className="flex-row gap-3">
              <View className="items-center pt-1.5">
                {status === 'cancelled' ? <CancelledMarker /> : <Tick done={isDone} />}
                {nextStep && <Connector isDone={nextStep.isDone} />}
              </View>
              <View className="flex-1">
                <Text variant="strong" tone={isDone ? 'ink' : 'muted'}>
                  {t(`orders.${kind}.status.${status}`)}
                </Text>
                <Text variant="caption">{caption}</Text>
              </View>
            </View>
          );
        })}
      </View>
      {children}
    </Card>
  );
}

function CancelledMarker() {
  return (
    <View className="h-[30px] w-[30px] items-center justify-center rounded-full bg-muted">
      <Icon icon={X} tone="onInk" size={18} />
    </View>
  );
}

/** The negative margin spans the list's 12 px gap and the next marker's 6 px padding. */
function Connector({ isDone }: { isDone: boolean }) {
  return <View className={`-mb-[18px] w-0.5 flex-1 ${isDone ? 'bg-good' : 'bg-line'}`} />;
}
