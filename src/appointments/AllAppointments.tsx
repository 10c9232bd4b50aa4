import { useTranslation } from 'react-i18next';
import { itemsOf } from '@/api/paging';
import { QueryView, Section, ShowMore } from '@/ui';
import type { TextLinkProps } from '@/ui/TextLink';
import { AppointmentList } from './AppointmentList';
import { useAppointments, useUpcoming } from './queries';

/** Every appointment of one patient: those to come, then the rest. */
export function AllAppointments({ patientId, link }: { patientId: string; link?: TextLinkProps }) {
  const { t } = useTranslation();
  const upcoming = useUpcoming(patientId);
  const past = useAppointments({ patientId, only: 'past' });
  const pastOnes = itemsOf(past.data);

  return (
    <QueryView query={upcoming}>
      {(pages) => (
        <>
          <Section title={t('appointments.upcoming')} link={link}>
            <AppointmentList appointments={itemsOf(pages)} />
            {upcoming.hasNextPage && <ShowMore query={upcoming} />}
          </Section>
          {pastOnes.length > 0 && (
            <Section title={t('appointments.past')}>
              <AppointmentList appointments={pastOnes} />
            </Section>
          )}
          <ShowMore query={past} />
        </>
      )}
    </QueryView>
  );
}
