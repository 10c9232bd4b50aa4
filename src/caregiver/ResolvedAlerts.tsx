import Check from 'lucide-react-native/icons/check';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { useResolvedAlerts } from '@/alerts/queries';
import { EmptyState, StatusPill } from '@/ui';
import { PagedList } from '@/ui/PagedList';
import { AlertCard } from './AlertCard';

export function ResolvedAlerts({ nameOf }: { nameOf: (patientId: string) => string | undefined }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useResolvedAlerts()}
      keyOf={({ id }) => id}
      renderItem={(alert) => (
        <AlertCard
          alert={alert}
          patientName={nameOf(alert.patientId)}
          outcome={t(`caregiver.resolutions.${alert.resolution ?? 'by_staff'}`)}
          pill={<StatusPill tone="muted" icon={Check} label={t('caregiver.resolvedStatus')} />}
        />
      )}
      empty={
        <EmptyState
          icon={Archive}
          title={t('caregiver.noneResolved.title')}
          message={t('caregiver.noneResolved.detail')}
        />
      }
    />
  );
}
