import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/i18n/problems';
import { EmptyState } from './EmptyState';

/** Stands in place of something that could not be loaded. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (
    <EmptyState
      tone="critical"
      icon={CloudOff}
      title={t('ui.notLoaded')}
      message={errorText(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
