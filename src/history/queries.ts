import { historyApi, type Period } from '@dilasa/core/history';
import { readingsApi, type Correction, type Vital } from '@dilasa/core/readings';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { call } from '@/api/call';
import { recordKey } from '@/api/record';
import { useRecordWrite } from '@/api/record-write';
import { keepReceipt } from '@/readings/receipts';
import { useUser } from '@/session/store';

export const DEFAULT_PERIOD: Period = 30;

export const useHistory = (patientId: string, vital: Vital, days: Period) =>
  useQuery({
    queryKey: [...recordKey('history', ['readings', 'patient'], patientId), vital, days],
    queryFn: () => call(historyApi.get, { query: { patientId, vital, days } }),
    placeholderData: keepPreviousData,
    // A chart is up to 100 KB, so the device stores one period of each vital.
    meta: { persist: days === DEFAULT_PERIOD },
  });

export const useEditReading = (id: string) =>
  useRecordWrite(useUser().id, ['readings'], async (body: Correction) => {
    const edited = await call(readingsApi.edit, { params: { id }, body });
    keepReceipt(id, edited.notifiedIds);
    return edited;
  });

export const useDeleteReading = () =>
  useRecordWrite(useUser().id, ['readings'], (id: string) =>
    call(readingsApi.remove, { params: { id } }),
  );
