import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentCount } from '@/outbox/hooks';
import { signOut } from '@/session/actions';
import { Banner, Button, ConfirmSheet } from '@/ui';

export function SignOutButton() {
  const { t } = useTranslation();
  const unsent = useUnsentCount();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        icon={LogOut}
        label={t('settings.signOut.action')}
        onPress={() => setAsking(true)}
        className="mt-2"
      />
      <ConfirmSheet
        visible={asking}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.detail')}
        confirmLabel={t('settings.signOut.action')}
        cancelLabel={t('settings.signOut.stay')}
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      >
        {unsent > 0 && (
          <Banner
            tone="warning"
            icon={CloudOff}
            title={t('settings.signOut.unsent', { count: unsent })}
            message={t('settings.signOut.unsentDetail')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
