import type { OutboxKind } from '@/outbox/item';

/** Everything that the outbox can send. */
export const outboxKinds: readonly OutboxKind[] = [];
