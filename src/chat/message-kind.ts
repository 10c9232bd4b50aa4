import type { Refusal } from '@dilasa/core/api';
import { chatApi, newMessageSchema, type Message, type NewMessage } from '@dilasa/core/chat';
import { SECOND } from '@dilasa/core/time';
import { ApiError, toApiError } from '@/api/api-error';
import { call } from '@/api/call';
import { i18n } from '@/i18n/i18n';
import type { OutboxKind } from '@/outbox/item';
import { useConnection } from '@/realtime/connection';
import { showToast } from '@/ui';
import { cacheMessage } from './queries';

const ACK_TIMEOUT = 5 * SECOND;

/** Resolves to undefined if the socket is disconnected or `ACK_TIMEOUT` elapses. */
async function emitMessage(message: NewMessage): Promise<Message | Refusal | undefined> {
  const { socket } = useConnection.getState();
  if (!socket?.connected) return undefined;
  return socket
    .timeout(ACK_TIMEOUT)
    .emitWithAck('chat:send', message)
    .catch(() => undefined);
}

async function sendMessage(message: NewMessage): Promise<Message> {
  const reply = await emitMessage(message);
  // The outbox is FIFO: waiting for a dead socket would block the readings queued after `message`.
  if (!reply) return call(chatApi.send, { body: message });
  if ('code' in reply) throw new ApiError(reply.code, reply.fields);
  return reply;
}

/** The outbox item's id is the message's id, which makes every retry idempotent. */
export const messageKind: OutboxKind<NewMessage> = {
  name: 'message',
  schema: newMessageSchema,
  async send([{ id, payload }], { queryClient }) {
    try {
      await cacheMessage(queryClient, await sendMessage({ ...payload, id }));
    } catch (error) {
      if (toApiError(error).code !== 'not_found') throw error;
      // Access to the thread has ended, so no screen could retry or discard the item.
      showToast(i18n.t('chat.accessEnded'), 'failed');
    }
  },
};
