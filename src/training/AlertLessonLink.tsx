import type { Alert } from '@dilasa/core/alerts';
import { lessonForAlert } from '@dilasa/core/training';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { TextLink } from '@/ui';
import { lessonHref } from './lesson-link';
import { useModulesQuery } from './module-queries';

/** Leads a caregiver from an alert to the step that explains it, if a lesson has one. */
export function AlertLessonLink({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const link = lessonForAlert(useModulesQuery().data ?? [], alert);
  if (!link) return null;
  return (
    <TextLink
      icon={GraduationCap}
      label={t('training.alertLink', { title: link.lesson.title })}
      onPress={() => router.push(lessonHref(link.lesson.id, link.step))}
      className="-my-2 self-start"
    />
  );
}
