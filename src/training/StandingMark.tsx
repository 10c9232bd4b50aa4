import type { Standing } from '@dilasa/core/training';
import { useTranslation } from 'react-i18next';
import { ProgressRing, Tick } from '@/ui';

export function StandingMark({ standing: { status, share } }: { standing: Standing }) {
  const { t } = useTranslation();
  if (status === 'complete') return <Tick done />;
  return <ProgressRing size={30} value={share} label={t(`training.statuses.${status}`)} />;
}
