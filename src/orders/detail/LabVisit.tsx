import type { Appointment } from '@dilasa/core/appointments';
import { isOpen, type Order } from '@dilasa/core/orders';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentRow } from '@/appointments/AppointmentRow';
import { BookingSheet } from '@/appointments/booking/BookingSheet';
import { useAppointment } from '@/appointments/queries';
import { useUser } from '@/session/store';
import { Button, ErrorBanner, QueryView, RowGroup, Section, Text } from '@/ui';
import { useChangeOrder } from '../queries';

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
  const needsRebooking = query.data?.status === 'missed' || query.data?.status === 'cancelled';

  return (
    <Section title={t('orders.visit.title')}>
      <QueryView query={query}>
        {(appointment) => (
          <RowGroup>
            <AppointmentRow appointment={appointment} />
          </RowGroup>
        )}
      </QueryView>
      {canBook && needsRebooking && (
        <BookVisitButton order={order} label={t('orders.visit.bookAgain')} />
      )}
    </Section>
  );
}

function BookVisitButton({ order, label }: { order: Order; label: string }) {
  const mutation = useChangeOrder(order);
  const [isSheetOpen, setSheetOpen] = useState(false);

  function linkAppointment(appointment: Appointment) {
    const status = order.status === 'requested' ? 'confirmed' : undefined;
    mutation.mutate({ appointmentId: appointment.id, status });
  }

  // The appointment already exists, so retry only the link. Booking again would duplicate it.
  if (mutation.isError) {
    return (
      <ErrorBanner error={mutation.error} onRetry={() => mutation.mutate(mutation.variables)} />
    );
  }

  return (
    <>
      <Button
        variant="outline"
        icon={CalendarPlus}
        label={label}
        busy={mutation.isPending}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <BookingSheet
          patientId={order.patientId}
          kind="lab_test"
          note={order.items.map(({ name }) => name).join(', ')}
          onBooked={linkAppointment}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
