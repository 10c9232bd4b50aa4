import type { DeviceKind } from '@dilasa/core/devices';
import { before, SECOND } from '@dilasa/core/time';
import { create } from 'zustand';
import type { DeviceBridge, DeviceResult } from '@/platform/device-bridge';
import { serialOf } from '../samples/devices';
import recordedStrip from '../samples/ecg-strip.json';

const RACING_HEART = [162, 171, 168];

const resultListeners = new Set<(result: DeviceResult) => void>();
const fallListeners = new Set<() => void>();
/** Any other device sends without being paired first, which saves a step in trying things. */
const unpaired = new Set<DeviceKind>();

function listen<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const useBluetooth = create<{ permission: 'granted' | 'denied' }>(() => ({
  permission: 'granted',
}));

const permission = async () => useBluetooth.getState().permission;

/** Devices whose results are typed into the dev panel, or sent by a test. */
export const localDeviceBridge: DeviceBridge = {
  getPermission: permission,
  requestPermission: permission,
  async pair(kind) {
    unpaired.delete(kind);
    return { serial: serialOf(kind) };
  },
  unpair: async (kind) => void unpaired.add(kind),
  onResult: (listener) => listen(resultListeners, listener),
  onFall: (listener) => listen(fallListeners, listener),
};

/** The devices' side of the bridge. */
export const deviceSimulator = {
  /** Whether the app listens yet. A result sent earlier is lost, as a real device's would be. */
  isHeard: () => resultListeners.size + fallListeners.size > 0,

  setBluetooth: (permission: 'granted' | 'denied') => useBluetooth.setState({ permission }),

  measure(kind: DeviceKind, values: DeviceResult['values'], takenAt?: string) {
    if (unpaired.has(kind)) return;
    const trace = kind === 'ecg' ? recordedStrip : undefined;
    const result = { kind, serial: serialOf(kind), values, trace, takenAt };
    for (const listener of [...resultListeners]) listener(result);
  },

  fall() {
    if (unpaired.has('tracker')) return;
    for (const listener of [...fallListeners]) listener();
  },

  erraticRate() {
    RACING_HEART.forEach((rate, index) => {
      const takenAt = before(Date.now(), (RACING_HEART.length - 1 - index) * SECOND);
      deviceSimulator.measure('tracker', { heart_rate: rate }, takenAt);
    });
  },
};
