import { moduleToContinue } from '@dilasa/core/training';
import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAmbulanceNumber } from '@/api/programme';
import { PracticeRow } from '@/first-aid/PracticeRow';
import { useFormat } from '@/i18n/format';
import { useUser } from '@/session/store';
import { Button, goBack, NumberedSteps, QueryView, RowGroup, Screen, Section, Text } from '@/ui';
import { Garland } from './Garland';
import { useModules } from './use-modules';

export function CourseCompleteScreen() {
  const { t } = useTranslation();
  const name = useFormat().shortName(useUser().name);
  const ambulance = useAmbulanceNumber();
  const query = useModules();
  if (query.data && moduleToContinue(query.data)) return <Redirect href="/learn" />;

  return (
    <Screen footer={<Button label={t('common.done')} onPress={goBack} />}>
      <QueryView query={query}>
        {(modules) => (
          <>
            <View className="items-center gap-2 pb-2">
              <Garland modules={modules} />
              <Text variant="eyebrow">{t('training.finished.eyebrow')}</Text>
              <Text variant="title" role="heading" className="text-center">
                {t('training.finished.title', { name })}
              </Text>
              <Text tone="muted" className="text-center">
                {t('training.finished.body', { count: modules.length })}
              </Text>
            </View>
            <Section title={t('training.finished.next')}>
              <NumberedSteps
                steps={t('training.finished.tasks', { ambulance, returnObjects: true })}
              />
              <RowGroup>
                <PracticeRow />
              </RowGroup>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
