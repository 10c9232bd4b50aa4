import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { usePermission } from '@/platform/use-permission';
import { Banner, Card, Row } from '@/ui';

/** On Home: invites the user to allow notifications, and warns for as long as they are denied. */
export function NotificationsBanner() {
  const { t } = useTranslation();
  const { status, canAsk, isSupported, ask } = usePermission('notifications');

  if (status === 'undetermined') {
    return (
      <Card flush>
        <Row
          icon={Bell}
          title={t('settings.banner.invite')}
          detail={t('settings.banner.why')}
          onPress={ask}
        />
      </Card>
    );
  }
  if (status !== 'denied' || !isSupported) return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('settings.banner.denied')}
      message={t(canAsk ? 'settings.banner.risk' : 'settings.banner.riskInBrowser')}
      action={canAsk ? { label: t('settings.banner.turnOn'), onPress: ask } : undefined}
    />
  );
}
