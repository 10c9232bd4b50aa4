import type { OutboxItem } from '@/outbox/item';
import { useOwnRanges } from '../own-record';
import { useReceipts } from '../receipts';
import { measurementsOf, type Sitting } from '../sitting';
import { SavedResult } from './SavedResult';

interface SittingResultProps {
  item: OutboxItem<Sitting>;
  onDone: () => void;
}

/** The phone's verdict stands until the server's arrives, which also knows the earlier weights. */
export function SittingResult({ item, onDone }: SittingResultProps) {
  const stored = useReceipts((receipts) => receipts[item.id]?.readings);
  const measurements = measurementsOf(item, useOwnRanges()).map((measurement) => {
    const { finding } = stored?.find(({ id }) => id === measurement.id) ?? measurement;
    return { ...measurement, finding };
  });
  return <SavedResult itemId={item.id} measurements={measurements} onDone={onDone} />;
}
