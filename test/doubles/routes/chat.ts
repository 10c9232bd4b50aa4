import { randomUUID } from 'node:crypto';
import { chatApi, type NewMessage } from '@dilasa/core/chat';
import type { Person } from '@dilasa/core/people';
import { onePage, route, type ServerState } from '../route';

/** Stores and emits a message. A known `id` returns the stored message instead. */
export function addMessage(
  { messages, team, emit }: ServerState,
  sender: Person,
  { id = randomUUID(), text }: Omit<NewMessage, 'threadId'>,
) {
  const stored = messages.find((message) => message.id === id);
  if (stored) return stored;
  const message = {
    id,
    threadId: team.patient.id,
    position: messages.length + 1,
    sender,
    text,
    sentAt: new Date().toISOString(),
  };
  messages.unshift(message);
  emit('chat:message', message);
  return message;
}

function getThread({ messages, readMarks, team }: ServerState, reader: Person) {
  const readUpTo = readMarks.get(reader.id) ?? 0;
  const unreadMessages = messages.filter(
    ({ position, sender }) => position > readUpTo && sender.id !== reader.id,
  );
  return {
    id: team.patient.id,
    patientName: team.patient.name,
    lastMessage: messages[0] ?? null,
    readUpTo,
    unread: unreadMessages.length,
  };
}

export const chatRoutes = [
  route(chatApi.thread, (server, { user }) => getThread(server, user)),

  route(chatApi.messages, ({ messages }) => onePage(messages)),

  route(chatApi.send, (server, { user, body }) => addMessage(server, user, body)),

  route(chatApi.markRead, (server, { user, body }) => {
    server.readMarks.set(user.id, body.position);
    return getThread(server, user);
  }),

  route(chatApi.inbox, (server, { user }) => {
    const thread = getThread(server, user);
    const threads = thread.lastMessage ? [thread] : [];
    return { ...onePage(threads), unreadThreads: Math.sign(thread.unread) };
  }),
];
