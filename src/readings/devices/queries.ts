import { devicesApi } from '@dilasa/core/devices';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { call } from '@/api/call';
import { recordKey } from '@/api/record';
import { getAdapters } from '@/platform/adapters';

export const devicesOptions = (patientId: string) =>
  queryOptions({
    queryKey: recordKey('devices', ['patient'], patientId),
    queryFn: async () => (await call(devicesApi.list, { query: { patientId } })).items,
  });

/** The patient's paired devices. The query is disabled in an app without a `DeviceBridge`. */
export const usePairedDevices = (patientId: string) =>
  useQuery({ ...devicesOptions(patientId), enabled: getAdapters().deviceBridge !== undefined });

/** Whether Bluetooth is permitted. It has no data in an app without a `DeviceBridge`. */
export function useBluetoothPermission() {
  const { deviceBridge } = getAdapters();
  return useQuery({
    queryKey: ['permission', 'bluetooth'],
    queryFn: deviceBridge ? () => deviceBridge.getPermission() : skipToken,
    staleTime: 0,
    meta: { persist: false },
  });
}
