import type { Language } from '@dilasa/core/people';
import { Refused } from '../http/refusal';
import { findUserByPhone } from '../people/users';
import type { Services } from '../services';
import { signInCodeSms } from '../sms/messages';
import { withoutTransaction } from '../work';
import { issueCode, redeemCode, withdrawCode } from './codes';
import { openSession } from './sessions';

const INDIA = '+91';

export async function sendSignInCode(services: Services, phone: string, language?: Language) {
  const work = withoutTransaction(services);
  const code = await issueCode(work, services.settings.authSecret, phone);
  const user = await findUserByPhone(work.db, phone);
  const sms = { to: phone, ...signInCodeSms(language ?? user?.language ?? 'en', code) };
  const report = (err: unknown) => services.log.error({ err }, 'A sign-in code was not sent');

  if (!phone.startsWith(INDIA)) {
    // Foreign SMS is costly, so only enrolled numbers get one. Waiting would reveal which do.
    if (user) services.smsSender.send(sms).catch(report);
    return;
  }
  try {
    await services.smsSender.send(sms);
  } catch (error) {
    report(error);
    await withdrawCode(work, phone);
    throw new Refused('sms_failed');
  }
}

export async function signIn(services: Services, phone: string, code: string) {
  const work = withoutTransaction(services);
  await redeemCode(work, services.settings.authSecret, phone, code);
  return { token: await openSession(work, phone), user: await findUserByPhone(work.db, phone) };
}
