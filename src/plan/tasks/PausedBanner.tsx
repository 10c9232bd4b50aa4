import type { Plan } from '@dilasa/core/plan';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui';

export function PausedBanner({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  if (plan.pauses.every(({ lastDay }) => lastDay)) return null;
  return (
    <Banner
      tone="warning"
      icon={Pause}
      title={t('plan.paused.title')}
      message={t('plan.paused.detail')}
    />
  );
}
