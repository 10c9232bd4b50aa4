import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, Screen, ScreenHeader } from '@/ui';
import { useModules } from '../use-modules';
import { Lesson } from './Lesson';

export function LessonScreen({ id, step }: { id: string; step?: string }) {
  const { t } = useTranslation();
  const query = useModules();
  const course = query.data ?? [];
  const module = course.find((each) => each.id === id);
  if (module) return <Lesson key={id} module={module} course={course} step={step} />;

  return (
    <Screen header={<ScreenHeader back title={t('training.lesson.name')} />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={BookOpen}
            title={t('training.lesson.missing.title')}
            message={t('training.lesson.missing.detail')}
            action={{ label: t('training.home.all'), onPress: () => router.dismissTo('/learn') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
