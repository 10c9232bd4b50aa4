import { openBrowserAsync, WebBrowserPresentationStyle } from 'expo-web-browser';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/format';
import type { VideoRoomProps } from '@/platform/video-room';
import { LoadingState, showToast } from '@/ui';
import { palettes } from '@/ui/theme/tokens';
import { invitationUrl } from './invitation';
import { Lobby } from './Lobby';

/** A phone has no WebRTC of its own, so it opens the web app's room in the in-app browser. */
export function InAppBrowserRoom({ ticket, onExit }: VideoRoomProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  const handOn = useEffectEvent(() =>
    openBrowserAsync(invitationUrl(ticket, language), {
      // A sheet could be swiped away in mid-call.
      presentationStyle: WebBrowserPresentationStyle.FULL_SCREEN,
      toolbarColor: palettes.dark.page,
      controlsColor: palettes.dark.accent,
    })
      .catch(() => showToast(t('video.noBrowser'), 'failed'))
      .then(() => onExit?.()),
  );
  useEffect(() => void handOn(), []);

  return (
    <Lobby>
      <LoadingState />
    </Lobby>
  );
}
