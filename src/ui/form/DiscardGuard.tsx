import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet';
import { guardBrowserExits } from './browser-exits';

/** While a screen holds unsaved typing, asks before any way out of it: Back, a swipe or a reload. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ leave: () => void }>();

  usePreventRemove(unsaved, ({ data }) =>
    setExit({ leave: () => navigation.dispatch(data.action) }),
  );
  useEffect(() => (unsaved ? guardBrowserExits(setExit) : undefined), [unsaved]);

  if (!exit) return null;
  return (
    <ConfirmSheet
      destructive
      title={t('ui.discard.title')}
      message={t('ui.discard.detail')}
      confirmLabel={t('ui.discard.confirm')}
      cancelLabel={t('ui.discard.stay')}
      onConfirm={exit.leave}
      onClose={() => setExit(undefined)}
    />
  );
}
