import { isOpen, needsRebooking, type Order } from '@dilasa/core/orders';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentRow } from '@/appointments/AppointmentRow';
import { useAppointment } from '@/appointments/queries';
import { useUser } from '@/session/store';
import { Button, QueryView, RowGroup, Section, Text } from '@/ui';
import { BookVisitSheet } from './BookVisitSheet';

/** The appointment of a lab test order, or the action that books it. */
export function LabVisit({ order }: { order: Order }) {
  const { t } = useTranslation();
  const canBook = useUser().role === 'care_manager' && isOpen(order.status);

  if (order.appointmentId !== null) {
    return <BookedVisit order={order} appointmentId={order.appointmentId} canBook={canBook} />;
  }
  if (!isOpen(order.status)) return null;

  return (
    <Section title={t('orders.visit.title')}>
      {canBook ? (
        <BookVisitButton order={order} label={t('orders.visit.book')} />
      ) : (
        <Text variant="detail">{t('orders.visit.notBooked')}</Text>
      )}
    </Section>
  );
}

interface BookedVisitProps {
  order: Order;
  appointmentId: string;
  canBook: boolean;
}

function BookedVisit({ order, appointmentId, canBook }: BookedVisitProps) {
  const { t } = useTranslation();
  const query = useAppointment(appointmentId);

  return (
    <Section title={t('orders.visit.title')}>
      <QueryView query={query}>
        {(appointment) => (
          <RowGroup>
            <AppointmentRow appointment={appointment} />
          </RowGroup>
        )}
      </QueryView>
      {canBook && query.data && needsRebooking(query.data) && (
        <BookVisitButton order={order} label={t('orders.visit.bookAgain')} />
      )}
    </Section>
  );
}

function BookVisitButton({ order, label }: { order: Order; label: string }) {
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        icon={CalendarPlus}
        label={label}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && <BookVisitSheet order={order} onClose={() => setSheetOpen(false)} />}
    </>
  );
}
