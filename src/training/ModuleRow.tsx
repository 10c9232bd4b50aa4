import { standingOf, type TrainingModule } from '@dilasa/core/training';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Row } from '@/ui';
import { invitationTo, lessonHref } from './lesson-link';
import { MODULE_ICONS } from './module-icons';
import { StandingMark } from './StandingMark';

export function ModuleRow({ module }: { module: TrainingModule }) {
  const { t } = useTranslation();
  const format = useFormat();
  const standing = standingOf(module);
  const details = {
    not_started: t('format.minutes', { count: module.minutes }),
    under_way: invitationTo(module, t),
    complete: module.completedAt && t('training.doneOn', { date: format.date(module.completedAt) }),
  };
  return (
    <Row
      icon={MODULE_ICONS[module.icon]}
      title={module.title}
      detail={details[standing.status]}
      trailing={
        standing.status === 'not_started' ? undefined : <StandingMark standing={standing} />
      }
      onPress={() => router.push(lessonHref(module.id))}
    />
  );
}
