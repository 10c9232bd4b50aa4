import {
  isJoinable,
  isPending,
  JOIN_MINUTES,
  joinWindow,
  otherSideOf,
  type Appointment,
} from '@dilasa/core/appointments';
import { dayOf, elapsed, SECOND } from '@dilasa/core/time';
import { router } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { callHref } from '@/notifications/links';
import { useUser } from '@/session/store';
import { Button, Text } from '@/ui';

interface JoinButtonProps {
  appointment: Appointment;
  /** For closing the sheet that it stands in. */
  onJoin?: () => void;
  className?: string;
}

/** Shown to the two people of a call until it is over. It enables itself when the room opens. */
export function JoinButton({ appointment, onJoin, className = '' }: JoinButtonProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(SECOND);
  const other = otherSideOf(appointment, useUser().id);
  const { roomName } = appointment;
  const { start, end } = joinWindow(appointment);
  if (!roomName || !other || !isPending(appointment) || elapsed(end, now) > 0) return null;

  const isOpen = isJoinable(appointment, now);
  return (
    <View className={`gap-1.5 ${className}`}>
      <Button
        icon={Video}
        label={t('appointments.join.label')}
        accessibilityLabel={t('appointments.join.with', { name: other.name })}
        disabled={!isOpen}
        onPress={() => {
          onJoin?.();
          router.navigate(callHref(roomName));
        }}
      />
      {!isOpen && (
        <Text variant="detail" className="text-center">
          {dayOf(start) === dayOf(now)
            ? t('appointments.join.opensAt', { time: format.time(start) })
            : t('appointments.join.opensBefore', { count: JOIN_MINUTES.beforeStart })}
        </Text>
      )}
    </View>
  );
}
