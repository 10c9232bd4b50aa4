import { alertsApi, offScaleReportSchema } from '@dilasa/core/alerts';
import { ecgApi } from '@dilasa/core/ecg';
import {
  MAX_READINGS_PER_REQUEST,
  readingsApi,
  readingTypes,
  withNewer,
} from '@dilasa/core/readings';
import type { z } from 'zod';
import { call } from '@/api/call';
import { refreshRecord } from '@/api/record';
import type { OutboxItem, OutboxKind, Owner } from '@/outbox/item';
import { patientOptions } from '@/patients/patient-query';
import { keepReceipt } from './receipts';
import { measurementsOf, readingsOf, sittingSchema, type Sitting } from './sitting';

async function sendSittings(items: OutboxItem<Sitting>[], { userId, queryClient }: Owner) {
  const answer = await call(readingsApi.save, {
    body: { patientId: userId, readings: items.flatMap(readingsOf) },
  });
  // Home would otherwise fall back to the previous value until the refetch answers.
  queryClient.setQueryData(patientOptions(userId).queryKey, (patient) => {
    if (!patient) return undefined;
    const sent = items.flatMap((item) => measurementsOf(item, patient.ranges));
    return { ...patient, latest: withNewer(patient.latest, sent) };
  });
  refreshRecord(queryClient, { patientId: userId, topic: 'readings' });
  return answer;
}

/** Sent one to a request, so that the answer says who was told of this very one. */
export const sittingKind: OutboxKind<Sitting> = {
  name: 'sitting',
  schema: sittingSchema,
  async send([item], owner) {
    const { items, notifiedIds } = await sendSittings([item], owner);
    keepReceipt(item.id, notifiedIds, items);
    // A strip is large, so it follows its heart rate and cannot delay an alert.
    const { trace } = item.payload;
    const heartRate = items.find(({ type }) => type === 'heart_rate');
    if (trace && heartRate)
      await call(ecgApi.attach, { params: { id: heartRate.id }, body: trace });
  },
};

/** A tracker's stream, which piles up by the hundred while offline. */
export const streamKind: OutboxKind<Sitting> = {
  name: 'stream',
  schema: sittingSchema,
  batchSize: Math.floor(MAX_READINGS_PER_REQUEST / readingTypes.length),
  send: sendSittings,
};

const offScaleSchema = offScaleReportSchema.pick({ vital: true, direction: true });
export type OffScale = z.infer<typeof offScaleSchema>;

export const offScaleKind: OutboxKind<OffScale> = {
  name: 'off-scale',
  schema: offScaleSchema,
  async send([{ id, at, payload }]) {
    const alert = await call(alertsApi.reportOffScale, { body: { ...payload, id, takenAt: at } });
    keepReceipt(id, alert.notifiedIds);
  },
};
