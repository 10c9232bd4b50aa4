import { standingOf, type TrainingModule } from '@dilasa/core/training';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SERVER_URL } from '@/api/server-url';
import { Card, Picture, ProgressBar, Text } from '@/ui';
import { ActionDisc } from './ActionDisc';
import { invitationTo, lessonHref } from './lesson-link';

export function ContinueCard({ module }: { module: TrainingModule }) {
  const { t } = useTranslation();
  const { share } = standingOf(module);
  const step =
    module.steps.find(({ id }) => id === module.progress.place?.value) ?? module.steps[0];
  return (
    <Card flush onPress={() => router.push(lessonHref(module.id))}>
      {step && <Picture key={step.id} source={{ uri: SERVER_URL + step.pictureUrl }} />}
      <View className="gap-2.5 p-4">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="strong">{module.title}</Text>
            <Text variant="detail">{invitationTo(module, t)}</Text>
          </View>
          <ActionDisc icon={Play} />
        </View>
        {share > 0 && <ProgressBar value={share} label={t('training.lesson.read')} />}
      </View>
    </Card>
  );
}
