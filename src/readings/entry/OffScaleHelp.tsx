import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { GetHelpButton } from '@/sos/GetHelpButton';
import { Banner, Button, CallAmbulanceButton } from '@/ui';

/** For a value beyond the limits, which is either a slip of the finger or an emergency. */
export function OffScaleHelp({ busy, onConfirm }: { busy: boolean; onConfirm: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      urgent
      tone="critical"
      icon={TriangleAlert}
      title={t('readings.offScale.title')}
      message={t('readings.offScale.detail')}
    >
      <Button label={t('readings.offScale.confirm')} busy={busy} onPress={onConfirm} />
      <GetHelpButton variant="danger" label={t('readings.offScale.sos')} />
      <CallAmbulanceButton variant="dangerOutline" />
    </Banner>
  );
}
