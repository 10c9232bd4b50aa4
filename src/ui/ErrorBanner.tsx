import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/i18n/problems';
import { Banner } from './Banner';

interface ErrorBannerProps {
  error: unknown;
  onRetry?: () => void;
}

/** Says why an action failed, and draws nothing while there is no error. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (!error) return null;
  return (
    <Banner
      urgent
      tone="critical"
      icon={CircleAlert}
      title={errorText(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
