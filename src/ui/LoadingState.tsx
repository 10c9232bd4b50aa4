import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from './theme/scheme';

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center py-10">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={useColors().accent} />
    </View>
  );
}
