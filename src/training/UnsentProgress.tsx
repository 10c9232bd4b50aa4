import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useIsStalled, useOutbox, useUnsent } from '@/outbox/hooks';
import { Banner } from '@/ui';
import { lessonActivity } from './progress-outbox';

/** Says so when progress is on this phone alone. */
export function UnsentProgress() {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const unsent = useUnsent(lessonActivity);
  const isWaiting = useIsStalled() && unsent.length > 0;
  const refused = unsent.filter((item) => item.refusal);
  if (!isWaiting && refused.length === 0) return null;

  const retry = { label: t('common.retry'), onPress: () => refused.forEach(outbox.retry) };
  return (
    <Banner
      tone="muted"
      icon={CloudOff}
      title={t('training.unsent.title')}
      message={t(isWaiting ? 'training.unsent.waiting' : 'training.unsent.refused')}
      action={isWaiting ? undefined : retry}
    />
  );
}
