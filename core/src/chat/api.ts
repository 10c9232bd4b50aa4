import { z } from 'zod';
import { idParams, pageOf, pageQuery, type Endpoints } from '../api';
import { messageSchema, newMessageSchema, threadSchema } from './thread';

export const chatApi = {
  inbox: {
    summary: 'The threads of your patients that hold a message, the latest first',
    method: 'GET',
    path: '/threads',
    query: pageQuery,
    response: pageOf(threadSchema).extend({ unreadThreads: z.number() }),
  },
  thread: {
    summary: "A patient's thread, with its last message and your unread count",
    method: 'GET',
    path: '/threads/:id',
    params: idParams,
    response: threadSchema,
  },
  messages: {
    summary: "A thread's messages, newest first",
    method: 'GET',
    path: '/threads/:id/messages',
    params: idParams,
    query: pageQuery,
    response: pageOf(messageSchema),
  },
  markRead: {
    summary: 'Record how far you have read. The mark never moves back',
    method: 'PUT',
    path: '/threads/:id/read',
    params: idParams,
    body: z.object({ position: z.int().min(0) }),
    response: threadSchema,
  },
  send: {
    summary: 'Send a message, as the socket event `chat:send` does',
    method: 'POST',
    path: '/messages',
    body: newMessageSchema,
    response: messageSchema,
  },
} satisfies Endpoints;
