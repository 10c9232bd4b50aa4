import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { usePermission, type PermissionName } from '@/platform/use-permission';
import { Row, StatusPill, Text, TextLink } from '@/ui';

const icons = { notifications: Bell, location: MapPin };

const pills = {
  granted: { tone: 'good', icon: Check },
  denied: { tone: 'warning', icon: Ban },
  undetermined: { tone: 'muted', icon: Minus },
} as const;

export function PermissionRow({ name }: { name: PermissionName }) {
  const { t } = useTranslation();
  const { status = 'undetermined', canAsk, isSupported, ask } = usePermission(name);
  const title = t(`settings.permissions.${name}.name`);
  const granted = status === 'granted';
  // A phone can open its settings to take a permission back; a web page cannot.
  const canChange = granted ? Platform.OS !== 'web' : canAsk;
  const action = t(granted ? 'common.change' : 'settings.permissions.allow');

  return (
    <Row icon={icons[name]} title={title} detail={t(`settings.permissions.${name}.why`)}>
      <View className="flex-row flex-wrap items-center justify-between gap-3 py-1.5">
        <StatusPill {...pills[status]} label={t(`settings.permissions.status.${status}`)} />
        {canChange && (
          <TextLink
            label={action}
            accessibilityLabel={`${action}: ${title}`}
            onPress={ask}
            className="-my-3 justify-end"
          />
        )}
      </View>
      {!canAsk && (
        <Text variant="detail">
          {t(`settings.permissions.${isSupported ? 'blockedInBrowser' : 'unsupported'}`)}
        </Text>
      )}
    </Row>
  );
}
