import type { Reading } from '@dilasa/core/readings';
import { create } from 'zustand';
import { serverNow } from '@/api/clock';

interface Receipt {
  sentAt: number;
  notifiedIds: string[];
  /** As the server judged them. */
  readings: Reading[];
}

/** What the server answered, by outbox item or edited reading. */
export const useReceipts = create<Record<string, Receipt>>(() => ({}));

export const keepReceipt = (id: string, notifiedIds: string[], readings: Reading[] = []) =>
  useReceipts.setState({ [id]: { sentAt: serverNow(), notifiedIds, readings } });
