import { chatApi } from '@dilasa/core/chat';
import type { Actor } from './people';

export const say = (sender: Actor, patient: Actor, text: string) =>
  sender.call(chatApi.send, { body: { threadId: patient.id, text } });

/** Every message of a patient's thread, oldest first, read page by page. */
export async function wholeThread(patient: Actor) {
  const messages = [];
  let query = {};
  while (query) {
    const page = await patient.call(chatApi.messages, { params: { id: patient.id }, query });
    messages.push(...page.items);
    query = page.nextCursor && { cursor: page.nextCursor };
  }
  return messages.reverse();
}
