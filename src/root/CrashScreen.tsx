import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { CallAmbulanceButton, EmptyState, Screen } from '@/ui';
import { LookProvider } from '@/ui/theme/LookProvider';

/** Takes the place of the whole app, providers included, when a screen throws. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <LookProvider>
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t('errors.crash.title')}
          message={t('errors.crash.detail')}
          action={{ label: t('common.retry'), onPress: () => void retry() }}
        />
        <CallAmbulanceButton />
      </Screen>
    </LookProvider>
  );
}
