import { alertsApi, offScaleReportSchema } from '@dilasa/core/alerts';
import {
  MAX_READINGS_PER_REQUEST,
  readingsApi,
  readingTypes,
  withNewer,
} from '@dilasa/core/readings';
import type { z } from 'zod';
import { create } from 'zustand';
import { call } from '@/api/call';
import { serverNow } from '@/api/clock';
import { refreshRecord } from '@/api/record';
import type { OutboxItem, OutboxKind, Owner } from '@/outbox/item';
import { patientOptions } from '@/patients/patient-query';
import { measurementsOf, readingsOf, sittingSchema, type Sitting } from './sitting';

/** By outbox item: when the server took it, and whom it notified. */
export const useReceipts = create<Record<string, { sentAt: number; notifiedIds: string[] }>>(
  () => ({}),
);

const keepReceipt = (itemId: string, notifiedIds: string[]) =>
  useReceipts.setState({ [itemId]: { sentAt: serverNow(), notifiedIds } });

async function sendSittings(items: OutboxItem<Sitting>[], { userId, queryClient }: Owner) {
  const { notifiedIds } = await call(readingsApi.save, {
    body: { patientId: userId, readings: items.flatMap(readingsOf) },
  });
  // Home would otherwise fall back to the previous value until the refetch answers.
  queryClient.setQueryData(patientOptions(userId).queryKey, (patient) => {
    if (!patient) return undefined;
    const sent = items.flatMap((item) => measurementsOf(item, patient.ranges));
    return { ...patient, latest: withNewer(patient.latest, sent) };
  });
  refreshRecord(queryClient, { patientId: userId, topic: 'readings' });
  return notifiedIds;
}

/** Sent one to a request, so that the answer says who was told of this very one. */
export const sittingKind: OutboxKind<Sitting> = {
  name: 'sitting',
  schema: sittingSchema,
  async send([item], owner) {
    keepReceipt(item.id, await sendSittings([item], owner));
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
