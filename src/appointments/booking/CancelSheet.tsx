import type { Appointment } from '@dilasa/core/appointments';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Text } from '@/ui';
import { useCancel } from '../queries';

export function CancelSheet({
  appointment,
  onClose,
}: {
  appointment: Appointment;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const cancel = useCancel(appointment);
  return (
    <ConfirmSheet
      destructive
      title={t('appointments.cancel.title')}
      message={t('appointments.cancel.message', { name: appointment.patient.name })}
      confirmLabel={t('appointments.cancel.confirm')}
      cancelLabel={t('appointments.cancel.keep')}
      busy={cancel.isPending}
      error={cancel.error}
      onConfirm={() => cancel.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      {appointment.origin !== 'by_hand' && (
        <Text>{t(`appointments.cancel.${appointment.origin}`)}</Text>
      )}
    </ConfirmSheet>
  );
}
