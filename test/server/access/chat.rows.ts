import { chatApi } from '@dilasa/core/chat';
import { say } from '../../support/chat';
import type { AccessRow } from './row';

const staff = ['cardiologist', 'coach', 'care_manager'] as const;
const members = ['patient', ...staff] as const;

const onThread =
  (body?) =>
  async ({ patient }) => {
    await say(patient, patient, 'Good morning');
    return { params: { id: patient.id }, body };
  };

export const rows: AccessRow[] = [
  { endpoint: chatApi.inbox, allowed: staff, unassigned: 'by role', request: onThread() },
  { endpoint: chatApi.thread, allowed: members, request: onThread() },
  { endpoint: chatApi.messages, allowed: members, request: onThread() },
  { endpoint: chatApi.markRead, allowed: members, request: onThread({ position: 1 }) },
  {
    endpoint: chatApi.send,
    allowed: members,
    request: ({ patient }) => ({ body: { threadId: patient.id, text: 'Good morning' } }),
  },
];
