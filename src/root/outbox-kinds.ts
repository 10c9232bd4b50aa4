import { messageKind } from '@/chat/message-kind';
import type { OutboxKind } from '@/outbox/item';
import { tickKind } from '@/plan/tasks/tick-kind';
import { offScaleKind, sittingKind, streamKind } from '@/readings/outbox-kinds';
import { lessonActivity } from '@/training/progress-outbox';

/** Everything that the outbox can send. */
export const outboxKinds: readonly OutboxKind[] = [
  sittingKind,
  streamKind,
  offScaleKind,
  tickKind,
  lessonActivity,
  messageKind,
];
