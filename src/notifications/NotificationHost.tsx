import type { Notification } from '@dilasa/core/notifications';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { refreshLiveIncidents } from '@/incidents/queries';
import { useUser } from '@/session/store';
import { ringAlarm } from './alarms';
import { isInBackground, showIfInBackground } from './background';
import { onNotification } from './inbox';
import { NoticeBanner } from './NoticeBanner';
import { useNotificationLinks } from './use-notification-links';
import { useNoticeWording, type Notice } from './wording';

const MOST_BANNERS = 3;

/** Presents notifications: as a banner, through the system, or for an SOS as the alarm. */
export function NotificationHost() {
  const user = useUser();
  const queryClient = useQueryClient();
  const word = useNoticeWording();
  const { top } = useSafeAreaInsets();
  const [notices, setNotices] = useState<Notice[]>([]);

  const present = useEffectEvent(({ id, createdAt, payload }: Notification) => {
    if (payload.kind === 'sos') {
      ringAlarm({ ...payload, id: payload.incidentId, calledAt: createdAt }, user);
      return refreshLiveIncidents(queryClient);
    }
    const notice = word(id, payload);
    if (isInBackground()) showIfInBackground(notice);
    else setNotices((shown) => [notice, ...shown].slice(0, MOST_BANNERS));
  });
  useEffect(() => onNotification((notification) => present(notification)), []);
  useNotificationLinks();

  return (
    <View
      aria-live="polite"
      className="absolute w-full max-w-column gap-2 self-center px-3 lg:right-2"
      style={{ top: top + 8 }}
    >
      {notices.map((notice) => (
        <NoticeBanner
          key={notice.id}
          notice={notice}
          onClose={() => setNotices((shown) => shown.filter((other) => other !== notice))}
        />
      ))}
    </View>
  );
}
