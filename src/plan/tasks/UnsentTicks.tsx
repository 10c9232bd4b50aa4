import type { Plan } from '@dilasa/core/plan';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useIsStalled, useUnsent } from '@/outbox/hooks';
import { Banner } from '@/ui';
import { textOf } from '../wording';
import { RefusedTick } from './RefusedTick';
import { tickKind } from './tick-kind';

/** Ticks that the server does not have. It goes under the tasks, so that none moves as it appears. */
export function UnsentTicks({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const unsent = useUnsent(tickKind);
  const refused = unsent.filter(({ refusal }) => refusal);
  const isWaiting = useIsStalled() && unsent.length > refused.length;

  function nameOf(planItemId: string) {
    const item = plan.items.find(({ id }) => id === planItemId);
    return item ? textOf(t, item) : t('plan.ticks.oldTask');
  }

  return (
    <>
      {isWaiting && (
        <Banner
          tone="muted"
          icon={CloudOff}
          title={t('plan.ticks.waiting')}
          message={t('plan.ticks.waitingDetail')}
        />
      )}
      {refused.map((tick) => (
        <RefusedTick key={tick.id} unsent={tick} task={nameOf(tick.payload.planItemId)} />
      ))}
    </>
  );
}
