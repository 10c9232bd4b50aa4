import { useTranslation } from 'react-i18next';
import { itemsOf } from '@/api/paging';
import { openLink } from '@/notifications/links';
import { useUser } from '@/session/store';
import { ErrorBanner, LoadingState, Section } from '@/ui';
import { AppointmentList } from './AppointmentList';
import { useUpcoming } from './queries';

/** A patient's next appointment or few, as a section of a longer page. */
export function NextAppointments({ patientId, count }: { patientId: string; count: number }) {
  const { t } = useTranslation();
  const isOwn = useUser().id === patientId;
  const { data, error, isPending, refetch } = useUpcoming(patientId);
  const seeAll = {
    label: t('appointments.seeAll'),
    accessibilityLabel: `${t('appointments.seeAll')}: ${t('appointments.title')}`,
    onPress: () => openLink('/care/appointments'),
  };

  return (
    <Section
      title={t(count === 1 ? 'appointments.next' : 'appointments.title')}
      link={isOwn ? seeAll : undefined}
    >
      {isPending && <LoadingState />}
      {data ? (
        <AppointmentList appointments={itemsOf(data).slice(0, count)} />
      ) : (
        <ErrorBanner error={error} onRetry={() => void refetch()} />
      )}
    </Section>
  );
}
