import { devicesApi, type DeviceKind } from '@dilasa/core/devices';
import { useMutation, useQuery } from '@tanstack/react-query';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ApiError } from '@/api/api-error';
import { call } from '@/api/call';
import { useErrorText } from '@/i18n/problems';
import type { DeviceBridge } from '@/platform/device-bridge';
import { useUser } from '@/session/store';
import { Banner, Card, Row, TextLink, useColors } from '@/ui';
import { FieldError } from '@/ui/form';
import { devicesOptions, useBluetoothPermission } from './queries';

/** Pairs a device of one kind. Its results are then saved by `DeviceResults`. */
export function Pairing({ bridge, kind }: { bridge: DeviceBridge; kind: DeviceKind }) {
  const { t } = useTranslation();
  const colors = useColors();
  const errorText = useErrorText();
  const permission = useBluetoothPermission();
  const devices = useQuery(devicesOptions(useUser().id));

  const pair = useMutation<unknown, Error>({
    async mutationFn() {
      const answer = await bridge.requestPermission();
      await permission.refetch();
      if (answer === 'denied') return;
      const { serial } = await bridge.pair(kind);
      await call(devicesApi.pair, { body: { kind, serial } });
      await devices.refetch();
    },
  });

  if (!permission.data) return null;
  if (permission.data === 'denied') {
    return <Banner tone="muted" icon={BluetoothOff} title={t('readings.devices.denied')} />;
  }

  const device = t(`readings.devices.names.${kind}`);
  const isPaired = permission.data === 'granted' && devices.data?.some((one) => one.kind === kind);
  const hint = t(`readings.devices.${isPaired ? 'pairedDetail' : 'unpaired'}`);
  const failure =
    pair.error instanceof ApiError ? errorText(pair.error) : t('readings.devices.notFound');

  return (
    <>
      <Card flush>
        <Row
          icon={isPaired ? BluetoothConnected : Bluetooth}
          tone={isPaired ? 'good' : 'accent'}
          title={isPaired ? t('readings.devices.paired', { device }) : device}
          detail={pair.isPending ? t('readings.devices.searching') : hint}
          trailing={pair.isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
        >
          {!pair.isPending && (
            <TextLink
              label={isPaired ? t('readings.devices.pairAgain') : t('readings.devices.pair')}
              onPress={pair.mutate}
              className="-mb-2 -mt-1 self-start"
            />
          )}
        </Row>
      </Card>
      {pair.isError && <FieldError error={failure} />}
    </>
  );
}
