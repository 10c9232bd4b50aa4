import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { getAdapters } from '@/platform/adapters';
import { useUser } from '@/session/store';
import { Banner } from '@/ui';
import { useBluetoothPermission, usePairedDevices } from './queries';

/** Tells a patient or their caregiver that no tracker would report a fall. Otherwise draws nothing. */
export function FallDetectionNote({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const isOwn = useUser().id === patientId;
  const hasBridge = getAdapters().deviceBridge !== undefined;
  const { data: permission } = useBluetoothPermission();
  const { data: devices } = usePairedDevices(patientId);

  const hasNoTracker = devices?.every(({ kind }) => kind !== 'tracker');
  const isOff = !hasBridge || hasNoTracker || (isOwn && permission === 'denied');
  if (!isOff) return null;

  return (
    <Banner
      tone="muted"
      icon={Watch}
      title={t('readings.fallDetection.off')}
      message={t(`readings.fallDetection.${isOwn ? 'forPatient' : 'forCaregiver'}`)}
    />
  );
}
