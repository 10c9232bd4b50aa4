import type { Appointment } from '@dilasa/core/appointments';
import { useTranslation } from 'react-i18next';
import { serverNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { showToast } from '@/ui';
import { useMove } from '../queries';
import { BookingForm } from './BookingForm';

export function MoveSheet({
  appointment,
  onClose,
}: {
  appointment: Appointment;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const move = useMove(appointment);

  function onSuccess({ startAt }: Appointment) {
    showToast(t('appointments.move.moved', { when: format.dayTime(startAt, serverNow()) }));
    onClose();
  }

  return (
    <BookingForm
      purpose="move"
      initial={appointment}
      saving={move}
      onSave={(booking) => move.mutate(booking, { onSuccess })}
      onClose={onClose}
    />
  );
}
