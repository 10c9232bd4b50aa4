import type { OutboxKind } from '@/outbox/item';
import { offScaleKind, sittingKind, streamKind } from '@/readings/outbox-kinds';

/** Everything that the outbox can send. */
export const outboxKinds: readonly OutboxKind[] = [sittingKind, streamKind, offScaleKind];
