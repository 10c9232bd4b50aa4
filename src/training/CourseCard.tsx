import { moduleToContinue, type TrainingModule } from '@dilasa/core/training';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/ui';
import { ActionDisc } from './ActionDisc';
import { CourseRing } from './CourseRing';
import { invitationTo, lessonHref } from './lesson-link';

/** How much of the course is done, and the way on: to a lesson, or to the finish. */
export function CourseCard({ modules }: { modules: TrainingModule[] }) {
  const { t } = useTranslation();
  const next = moduleToContinue(modules);
  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() => router.push(next ? lessonHref(next.id) : '/course-complete')}
    >
      <CourseRing modules={modules} />
      <View className="flex-1">
        <Text variant="strong">{next ? next.title : t('training.finished.card')}</Text>
        <Text variant="detail">
          {next ? invitationTo(next, t) : t('training.finished.cardDetail')}
        </Text>
      </View>
      <ActionDisc icon={ArrowRight} />
    </Card>
  );
}
