import { isPending, joinWindow, type Appointment } from '@dilasa/core/appointments';
import { dayOf } from '@dilasa/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { Row } from '@/ui';
import { AppointmentPill } from './AppointmentPill';
import { AppointmentSheet } from './AppointmentSheet';
import { APPOINTMENT_ICONS } from './icons';
import { JoinButton } from './JoinButton';

/** One of a patient's appointments, for a `RowGroup`. On the day of a call, Join stands under it. */
export function AppointmentRow({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const [isOpen, setOpen] = useState(false);
  const { kind, host, startAt, status } = appointment;

  return (
    <>
      <Row
        icon={APPOINTMENT_ICONS[kind]}
        tone={status === 'cancelled' ? 'muted' : 'accent'}
        title={format.dayTime(startAt, now)}
        detail={[t(`appointments.kind.${kind}`), host?.name].filter(Boolean).join(' · ')}
        onPress={() => setOpen(true)}
      >
        <View className="pb-0.5 pt-1.5">
          <AppointmentPill appointment={appointment} />
        </View>
      </Row>
      {dayOf(joinWindow(appointment).start) <= dayOf(now) && isPending(appointment) && (
        <JoinButton appointment={appointment} className="px-4 pb-4" />
      )}
      {isOpen && <AppointmentSheet appointment={appointment} onClose={() => setOpen(false)} />}
    </>
  );
}
