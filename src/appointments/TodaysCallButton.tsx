import { isCall, isJoinable } from '@dilasa/core/appointments';
import { dayOf } from '@dilasa/core/time';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { itemsOf } from '@/api/paging';
import { useFormat } from '@/i18n/format';
import { useUser } from '@/session/store';
import { Button } from '@/ui';
import { AppointmentSheet } from './AppointmentSheet';
import { useUpcoming } from './queries';

/** On a patient's page, the call that the viewer hosts with them today. */
export function TodaysCallButton({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const viewer = useUser();
  const [isOpen, setOpen] = useState(false);
  const call = itemsOf(useUpcoming(patientId).data).find(
    (next) => isCall(next) && next.hostId === viewer.id,
  );
  if (!call || dayOf(call.startAt) > dayOf(now)) return null;

  const time = format.time(call.startAt);
  return (
    <>
      <Button
        size="small"
        variant={isJoinable(call, now) ? 'ink' : 'outline'}
        icon={Video}
        label={time}
        accessibilityLabel={`${t(`appointments.kind.${call.kind}`)}, ${time}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && <AppointmentSheet appointment={call} onClose={() => setOpen(false)} />}
    </>
  );
}
