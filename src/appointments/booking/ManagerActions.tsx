import {
  isCall,
  isChangeable,
  isMarkable,
  isPending,
  type Appointment,
} from '@dilasa/core/appointments';
import { needsRebooking } from '@dilasa/core/orders';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { Button, ErrorBanner } from '@/ui';
import { useFollowUp } from '../queries';
import { BookingSheet } from './BookingSheet';
import { CancelSheet } from './CancelSheet';
import { MarkVisit } from './MarkVisit';
import { MoveSheet } from './MoveSheet';

const ACTION = { size: 'small', variant: 'outline', className: 'grow' } as const;

export function ManagerActions({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const now = useNow();
  const followUp = useFollowUp(appointment);
  const [sheet, setSheet] = useState<'move' | 'cancel' | 'book'>();
  const close = () => setSheet(undefined);
  const { patientId, kind, note } = appointment;
  const awaitsFollowUp = appointment.needsFollowUp && isCall(appointment);

  return (
    <>
      {isMarkable(appointment, now) && <MarkVisit visit={appointment} />}
      <View className="flex-row flex-wrap gap-2">
        {isChangeable(appointment) && (
          <>
            <Button
              {...ACTION}
              icon={CalendarClock}
              label={t('appointments.move.action')}
              onPress={() => setSheet('move')}
            />
            <Button
              {...ACTION}
              variant="dangerOutline"
              label={t('appointments.cancel.confirm')}
              onPress={() => setSheet('cancel')}
            />
          </>
        )}
        {!isPending(appointment) && (
          <Button
            {...ACTION}
            variant={awaitsFollowUp ? 'ink' : 'outline'}
            icon={CalendarPlus}
            label={t('appointments.bookAgain')}
            onPress={() => setSheet('book')}
          />
        )}
        {awaitsFollowUp && (
          <Button
            {...ACTION}
            icon={Check}
            label={t('appointments.followedUp')}
            busy={followUp.isPending}
            onPress={followUp.mutate}
          />
        )}
      </View>
      <ErrorBanner error={followUp.error} />

      {sheet === 'move' && <MoveSheet appointment={appointment} onClose={close} />}
      {sheet === 'cancel' && <CancelSheet appointment={appointment} onClose={close} />}
      {sheet === 'book' && (
        <BookingSheet
          {...{ patientId, kind, note }}
          replacesId={needsRebooking(appointment) ? appointment.id : undefined}
          onBooked={() => awaitsFollowUp && followUp.mutate()}
          onClose={close}
        />
      )}
    </>
  );
}
