import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '@/api/api-error';
import { EmptyState } from '@/ui';

/** Whether `error` means that the route's patient id is malformed or not among the user's. */
export const isAccessDenied = (error: ApiError | null) =>
  error?.code === 'not_found' || error?.code === 'invalid';

export function PatientUnavailable() {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="muted"
      icon={UserRoundX}
      title={t('patients.gone.title')}
      message={t('patients.gone.detail')}
    />
  );
}
