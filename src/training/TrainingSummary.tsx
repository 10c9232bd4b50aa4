import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryView, Section } from '@/ui';
import { CourseCard } from './CourseCard';
import { useModules } from './use-modules';

/** The training section of Caregiver Home. */
export function TrainingSummary() {
  const { t } = useTranslation();
  return (
    <Section
      title={t('training.home.title')}
      link={{ label: t('training.home.all'), onPress: () => router.navigate('/learn') }}
    >
      <QueryView query={useModules()}>{(modules) => <CourseCard modules={modules} />}</QueryView>
    </Section>
  );
}
