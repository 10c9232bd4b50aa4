import { USUAL, type Booking } from '@dilasa/core/appointments';
import type { Order } from '@dilasa/core/orders';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { BookingForm } from '@/appointments/booking/BookingForm';
import { useBookVisit } from '../queries';

export function BookVisitSheet({ order, onClose }: { order: Order; onClose: () => void }) {
  const mutation = useBookVisit(order);
  const [id] = useState(randomUUID);

  function saveBooking({ startAt, durationMin, note }: Booking) {
    mutation.mutate({ id, startAt, durationMin, note }, { onSuccess: onClose });
  }

  return (
    <BookingForm
      purpose="booking"
      initial={{
        id,
        patientId: order.patientId,
        kind: 'lab_test',
        note: order.items.map(({ name }) => name).join(', '),
        startAt: '',
        durationMin: USUAL.lab_test.minutes,
      }}
      saving={mutation}
      onSave={saveBooking}
      onClose={onClose}
    />
  );
}
