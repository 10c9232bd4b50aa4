import type { DeviceKind } from '@dilasa/core/devices';
import { traceSchema } from '@dilasa/core/ecg';
import { usableValues } from '@dilasa/core/readings';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { stamp } from '@/api/clock';
import { useOutbox } from '@/outbox/hooks';
import type { OutboxItem } from '@/outbox/item';
import { getAdapters } from '@/platform/adapters';
import type { DeviceResult } from '@/platform/device-bridge';
import { useUser } from '@/session/store';
import { Button, Sheet, showToast, Text } from '@/ui';
import { sittingKind, streamKind } from '../outbox-kinds';
import { SittingResult } from '../result/SittingResult';
import { ADD_READING, leaveAddReading } from '../routes';
import { newSitting, type Sitting } from '../sitting';
import { usePairedDevices } from './queries';

type Outcome = { saved: OutboxItem<Sitting> } | { failed: DeviceKind };

/** Saves what paired devices measure, on whatever screen. A tracker's stream is saved silently. */
export function DeviceResults() {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const pathname = usePathname();
  const { deviceBridge } = getAdapters();
  const devices = usePairedDevices(useUser().id);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  async function save({ kind, serial, values, trace, takenAt }: DeviceResult) {
    const device = devices.data?.find((one) => one.kind === kind && one.serial === serial);
    const usable = usableValues(kind, values);
    // A heart rate stands without a strip that came garbled.
    const extras = { deviceId: device?.id, trace: traceSchema.safeParse(trace).data };
    const sitting = usable && newSitting(usable, { source: 'device', ...extras });
    if (kind === 'tracker') {
      if (sitting) await outbox.add(streamKind, sitting, stamp(takenAt));
      return;
    }
    Keyboard.dismiss();
    setOutcome(
      sitting
        ? { saved: await outbox.add(sittingKind, sitting, stamp(takenAt)) }
        : { failed: kind },
    );
  }

  const onResult = useEffectEvent((result: DeviceResult) => {
    save(result).catch(() => showToast(t('readings.entry.notStored'), 'failed'));
  });
  useEffect(() => deviceBridge?.onResult((result) => onResult(result)), [deviceBridge]);

  if (!outcome) return null;
  const close = () => setOutcome(null);

  if ('failed' in outcome) {
    const device = t(`readings.devices.names.${outcome.failed}`);
    return (
      <Sheet
        title={t('readings.devices.failed')}
        onClose={close}
        footer={<Button label={t('common.continue')} onPress={close} />}
      >
        <Text>{t('readings.devices.failedDetail', { device })}</Text>
      </Sheet>
    );
  }

  return (
    <SittingResult
      item={outcome.saved}
      onDone={() => {
        close();
        if (pathname.startsWith(ADD_READING)) leaveAddReading();
      }}
    />
  );
}
