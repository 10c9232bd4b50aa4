import type { Tick } from '@dilasa/core/plan';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { useOutbox } from '@/outbox/hooks';
import type { OutboxItem } from '@/outbox/item';
import { useRefusalText } from '@/outbox/use-refusal-text';
import { Banner } from '@/ui';

/** A tick that the server refused. It stays until the patient has read why. */
export function RefusedTick({ unsent, task }: { unsent: OutboxItem<Tick>; task: string }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const day = useFormat().date(unsent.payload.date);
  return (
    <Banner
      tone="critical"
      icon={CircleAlert}
      title={t('plan.ticks.refused', { task, day })}
      message={useRefusalText(unsent)}
      action={{ label: t('common.remove'), onPress: () => void outbox.discard(unsent) }}
    />
  );
}
