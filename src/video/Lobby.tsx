import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '@/ui';

/** The page on the way into a call, and out of it. */
export function Lobby({ onExit, children }: PropsWithChildren<{ onExit?: () => void }>) {
  const { t } = useTranslation();
  return (
    <Screen scheme="dark">
      <ScreenHeader back={onExit} title={t('video.title')} />
      {children}
    </Screen>
  );
}
