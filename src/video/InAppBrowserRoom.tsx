import { noop } from '@tanstack/react-query';
import { dismissBrowser, openBrowserAsync, WebBrowserPresentationStyle } from 'expo-web-browser';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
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

  const openRoom = useEffectEvent(() =>
    openBrowserAsync(invitationUrl(ticket, language), {
      // A sheet could be swiped away in mid-call.
      presentationStyle: WebBrowserPresentationStyle.FULL_SCREEN,
      toolbarColor: palettes.dark.page,
      controlsColor: palettes.dark.accent,
    }).catch(() => showToast(t('video.noBrowser'), 'failed')),
  );
  const handleClose = useEffectEvent(() => onExit?.());

  useEffect(() => {
    let isMounted = true;
    void openRoom().then(() => {
      if (isMounted) handleClose();
    });
    return () => {
      isMounted = false;
      // The browser would cover the next screen, such as an SOS. This rejects if it has closed.
      if (Platform.OS === 'ios') dismissBrowser().catch(noop);
    };
  }, []);

  return (
    <Lobby>
      <LoadingState />
    </Lobby>
  );
}
