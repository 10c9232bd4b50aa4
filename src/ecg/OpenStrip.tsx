import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView, Text } from '@/ui';
import { EcgPaper } from './EcgPaper';
import { MM_PER_MILLIVOLT, MM_PER_SECOND } from './paper';
import { useTrace } from './queries';

export function OpenStrip({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 px-4 pb-4">
      <Text variant="detail">
        {t('ecg.scale', { speed: MM_PER_SECOND, gain: MM_PER_MILLIVOLT })}
      </Text>
      <QueryView query={useTrace(id)}>{(trace) => <EcgPaper trace={trace} />}</QueryView>
    </View>
  );
}
