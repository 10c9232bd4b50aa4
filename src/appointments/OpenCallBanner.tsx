import { isJoinable, otherSideOf, whoJoined } from '@dilasa/core/appointments';
import { SECOND } from '@dilasa/core/time';
import { router } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { itemsOf } from '@/api/paging';
import { useFormat } from '@/i18n/format';
import { callHref } from '@/notifications/links';
import { useUser } from '@/session/store';
import { Banner } from '@/ui';
import { useAppointments } from './queries';

/** The call that the user can join now. Of calls back to back, one still to be held comes first. */
export function OpenCallBanner() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(SECOND);
  const { id, role } = useUser();
  const { data } = useAppointments({
    [role === 'patient' ? 'patientId' : 'hostId']: id,
    only: 'upcoming',
  });
  const open = itemsOf(data).filter((appointment) => isJoinable(appointment, now));
  const call = open.find((candidate) => whoJoined(candidate) !== 'both') ?? open.at(-1);
  if (!call?.roomName) return null;

  const href = callHref(call.roomName);
  const name = otherSideOf(call, id)?.name;
  return (
    <Banner
      tone="accent"
      icon={Video}
      title={t('appointments.join.ready', { name })}
      message={`${t(`appointments.kind.${call.kind}`)} · ${format.time(call.startAt)}`}
      action={{
        label: t('appointments.join.label'),
        accessibilityLabel: t('appointments.join.with', { name }),
        onPress: () => router.navigate(href),
      }}
    />
  );
}
