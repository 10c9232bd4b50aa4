import { moduleToContinue, type TrainingModule } from '@dilasa/core/training';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, goBack, Text, Tick } from '@/ui';
import { lessonHref } from '../lesson-link';
import { useRecordActivity } from './use-record-activity';

interface LessonFooterProps {
  module: TrainingModule;
  course: TrainingModule[];
}

export function LessonFooter({ module, course }: LessonFooterProps) {
  const { t } = useTranslation();
  const record = useRecordActivity(module.id);
  const next = moduleToContinue(course.filter((other) => other !== module));

  async function complete() {
    const isSaved = await record({ completed: true });
    if (isSaved && !next) router.replace('/course-complete');
  }

  if (!module.completedAt) {
    return <Button icon={Check} label={t('training.lesson.markComplete')} onPress={complete} />;
  }

  return (
    <View className="flex-row flex-wrap items-center gap-2.5">
      <Tick done />
      <Text variant="label" tone="good" role="alert" aria-live="polite" className="grow-[99]">
        {t('training.lesson.completed')}
      </Text>
      {next ? (
        <Button
          icon={ArrowRight}
          label={t('training.lesson.next')}
          onPress={() => router.replace(lessonHref(next.id))}
          className="max-w-full grow"
        />
      ) : (
        <Button variant="outline" label={t('common.done')} onPress={goBack} />
      )}
    </View>
  );
}
