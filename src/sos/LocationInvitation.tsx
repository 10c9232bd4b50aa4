import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { usePermission } from '@/platform/use-permission';
import { Card, Row } from '@/ui';
import { rememberLastPlace } from './whereabouts';

/** Asks on a calm day, since an SOS never stops for a permission dialog. */
export function LocationInvitation() {
  const { t } = useTranslation();
  const { status, ask } = usePermission('location');
  if (status !== 'undetermined') return null;
  return (
    <Card flush>
      <Row
        icon={MapPin}
        title={t('sos.location.invite')}
        detail={t('sos.location.why')}
        onPress={() => void ask().then(rememberLastPlace)}
      />
    </Card>
  );
}
