import { devicesApi, type Device } from '@dilasa/core/devices';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/call';
import { useRecordWrite } from '@/api/record-write';
import type { DeviceBridge } from '@/platform/device-bridge';
import { Banner, ConfirmSheet } from '@/ui';

interface UnpairSheetProps {
  bridge: DeviceBridge;
  device: Device;
  onClose: () => void;
}

export function UnpairSheet({ bridge, device, onClose }: UnpairSheetProps) {
  const { t } = useTranslation();
  // The server first: a family must never believe in fall detection that has already stopped.
  const unpair = useRecordWrite(device.patientId, ['patient'], async ({ id, kind }: Device) => {
    await call(devicesApi.unpair, { params: { id } });
    await bridge.unpair(kind);
  });

  return (
    <ConfirmSheet
      destructive
      title={t('readings.unpair.title', { device: t(`readings.devices.names.${device.kind}`) })}
      message={t('readings.unpair.detail')}
      confirmLabel={t('readings.unpair.action')}
      busy={unpair.isPending}
      error={unpair.error}
      onConfirm={() => unpair.mutate(device, { onSuccess: onClose })}
      onClose={onClose}
    >
      {device.kind === 'tracker' && (
        <Banner tone="warning" icon={Watch} title={t('readings.unpair.noFalls')} />
      )}
    </ConfirmSheet>
  );
}
