import { USUAL, type Appointment, type AppointmentKind } from '@dilasa/core/appointments';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { serverNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { showToast } from '@/ui';
import { useBook } from '../queries';
import { BookingForm } from './BookingForm';

export interface BookingSheetProps {
  patientId: string;
  /** Left out, the sheet asks for it. */
  kind?: AppointmentKind;
  note?: string;
  replacesId?: string;
  onBooked?: (appointment: Appointment) => void;
  onClose: () => void;
}

export function BookingSheet(props: BookingSheetProps) {
  const { patientId, kind = 'teleconsult', note = '', replacesId, onBooked, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const book = useBook(patientId);
  const [id] = useState(randomUUID);

  function onSuccess(appointment: Appointment) {
    showToast(
      t('appointments.booking.booked', { when: format.dayTime(appointment.startAt, serverNow()) }),
    );
    onBooked?.(appointment);
    onClose();
  }

  return (
    <BookingForm
      purpose="booking"
      asksKind={!props.kind}
      initial={{ id, patientId, kind, note, startAt: '', durationMin: USUAL[kind].minutes }}
      saving={book}
      onSave={(booking) => book.mutate({ ...booking, replacesId }, { onSuccess })}
      onClose={onClose}
    />
  );
}
