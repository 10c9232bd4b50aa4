import { chatApi, chatRoles, type NewMessage } from '@dilasa/core/chat';
import { staffRoles } from '@dilasa/core/people';
import { acrossCircles, inCircle, patientInPath } from '../access/policy';
import { route } from '../http/route';
import { listMessages, sendMessage } from './messages';
import { listThreads, loadThread, markRead } from './threads';

const inThread = inCircle(chatRoles, patientInPath);

export const sendMessageRoute = route(
  chatApi.send,
  inCircle<{ body: NewMessage }>(chatRoles, (_work, { body }) => body.threadId),
  (work, { body, ...access }) => sendMessage(work, access, body),
);

export const chatRoutes = [
  sendMessageRoute,

  route(chatApi.inbox, acrossCircles(staffRoles), ({ db }, { query, ...access }) =>
    listThreads(db, access, query.cursor),
  ),

  route(chatApi.thread, inThread, ({ db }, access) => loadThread(db, access)),

  route(chatApi.messages, inThread, ({ db }, { params, query }) =>
    listMessages(db, params.id, query.cursor),
  ),

  route(chatApi.markRead, inThread, (work, { body, ...access }) =>
    markRead(work, access, body.position),
  ),
];
