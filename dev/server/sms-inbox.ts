import type { SmsSender } from '@dilasa/server/sms/sms-sender';
import type { InboxSms } from '../api';

const KEPT = 50;

let messages: InboxSms[] = [];

export const inbox = () => messages;

/** Sends nothing: each SMS goes to the dev panel, and a sign-in code to the terminal too. */
export const localSmsSender: SmsSender = {
  async send({ to, text, template }) {
    const id = (messages[0]?.id ?? 0) + 1;
    const code = template === 'sign_in_code' ? /\d{6}/.exec(text)?.[0] : undefined;
    const sms = { id, to, text, code, sentAt: new Date().toISOString() };
    messages = [sms, ...messages].slice(0, KEPT);
    if (code) console.log(`Sign-in code for ${to}: ${code}`);
  },
};
