import type { DeviceKind } from '@dilasa/core/devices';
import type { Trace } from '@dilasa/core/ecg';
import type { ReadingType } from '@dilasa/core/readings';

/** One result of a device, unchecked: a cuff reports a failed measurement as 2047/2047. */
export interface DeviceResult {
  kind: DeviceKind;
  serial: string;
  values: Partial<Record<ReadingType, number>>;
  /** The strip that an ECG device recorded with its heart rate. */
  trace?: Trace;
  /** By the phone's clock. Left out for a result of this moment. */
  takenAt?: string;
}

/** The app's way to the programme's measuring devices. Each `on…` returns its own undoing. */
export interface DeviceBridge {
  /** Whether Bluetooth is permitted, without asking. */
  getPermission(): Promise<'granted' | 'denied' | 'undetermined'>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Finds a device of this kind nearby and connects to it. Rejects when there is none. */
  pair(kind: DeviceKind): Promise<{ serial: string }>;
  /** Forgets the device of this kind, which then sends neither results nor falls. */
  unpair(kind: DeviceKind): Promise<void>;
  /** Every result of a connected device: a finished measurement, or a tracker's stream. */
  onResult(listener: (result: DeviceResult) => void): () => void;
  onFall(listener: () => void): () => void;
}
