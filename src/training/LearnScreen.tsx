import { countComplete } from '@dilasa/core/training';
import { router } from 'expo-router';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import { useTranslation } from 'react-i18next';
import { useCaredFor } from '@/caregiver/use-cared-for';
import { PracticeRow } from '@/first-aid/PracticeRow';
import { useFormat } from '@/i18n/format';
import { IconButton, QueryView, Row, RowGroup, Screen, ScreenHeader, Section } from '@/ui';
import { Course } from './Course';
import { UnsentProgress } from './UnsentProgress';
import { useModules } from './use-modules';

const openFirstAid = () => router.push('/first-aid');

export function LearnScreen() {
  const { t } = useTranslation();
  const name = useFormat().names(useCaredFor().patients);
  const query = useModules();
  const tally = query.data && { done: countComplete(query.data), total: query.data.length };

  return (
    <Screen>
      <ScreenHeader
        eyebrow={tally ? t('training.eyebrow', tally) : t('training.tab')}
        title={name ? t('training.title', { name }) : t('training.titleForAll')}
        action={
          <IconButton
            icon={BriefcaseMedical}
            label={t('firstAid.eyebrow')}
            onPress={openFirstAid}
          />
        }
      />
      <UnsentProgress />
      <QueryView query={query}>{(modules) => <Course modules={modules} />}</QueryView>
      <Section title={t('training.beReady')}>
        <RowGroup>
          <PracticeRow />
          <Row
            icon={BriefcaseMedical}
            title={t('firstAid.title')}
            detail={t('training.firstAidDetail')}
            onPress={openFirstAid}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
