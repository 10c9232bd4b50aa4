import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet';
import { askBeforeUnload } from './unload';

/** While a screen holds unsaved typing, asks before any way out of it: Back, a swipe or a reload. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction>();

  usePreventRemove(unsaved, ({ data }) => setWayOut(data.action));
  useEffect(() => (unsaved ? askBeforeUnload() : undefined), [unsaved]);

  if (!wayOut) return null;
  return (
    <ConfirmSheet
      destructive
      title={t('ui.discard.title')}
      message={t('ui.discard.detail')}
      confirmLabel={t('ui.discard.confirm')}
      cancelLabel={t('ui.discard.stay')}
      onConfirm={() => navigation.dispatch(wayOut)}
      onClose={() => setWayOut(undefined)}
    />
  );
}
