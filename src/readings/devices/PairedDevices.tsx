import type { Device } from '@dilasa/core/devices';
import { ENTRY_FIELDS, vitalOf } from '@dilasa/core/readings';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { getAdapters } from '@/platform/adapters';
import { useUser } from '@/session/store';
import { QueryView, Row, RowGroup, Section, Text, TextLink } from '@/ui';
import { VITAL_ICONS } from '../icons';
import { openAddReading } from '../routes';
import { usePairedDevices } from './queries';
import { UnpairSheet } from './UnpairSheet';

/** The signed-in patient's devices. Draws nothing in an app that cannot reach any. */
export function PairedDevices() {
  const { t } = useTranslation();
  const format = useFormat();
  const { deviceBridge } = getAdapters();
  const query = usePairedDevices(useUser().id);
  const [leaving, setLeaving] = useState<Device>();
  if (!deviceBridge) return null;

  function rowOf(device: Device) {
    const name = t(`readings.devices.names.${device.kind}`);
    return (
      <Row
        key={device.id}
        icon={VITAL_ICONS[vitalOf(ENTRY_FIELDS[device.kind].required[0])]}
        title={name}
        detail={t('readings.devices.since', { date: format.fullDate(device.pairedAt) })}
        trailing={
          <TextLink
            label={t('readings.unpair.action')}
            accessibilityLabel={t('readings.unpair.spoken', { device: name })}
            onPress={() => setLeaving(device)}
          />
        }
      >
        <Text variant="caption">{device.serial}</Text>
      </Row>
    );
  }

  return (
    <Section
      title={t('readings.devices.yours')}
      link={{ label: t('readings.devices.pair'), onPress: openAddReading }}
    >
      <QueryView query={query}>
        {(devices) => (
          <RowGroup>
            {devices.map(rowOf)}
            {devices.length === 0 && (
              <Row
                icon={Bluetooth}
                tone="muted"
                title={t('readings.devices.none')}
                detail={t('readings.devices.noneDetail')}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
      {leaving && (
        <UnpairSheet bridge={deviceBridge} device={leaving} onClose={() => setLeaving(undefined)} />
      )}
    </Section>
  );
}
