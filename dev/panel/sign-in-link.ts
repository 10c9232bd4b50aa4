import { authApi } from '@dilasa/core/auth';
import { call } from '@/api/call';
import { devApi } from '../api';
import { sampleAccounts } from '../samples/people';
import { tokenStore } from '../stand-ins/storage';

export const signInLink = (key: string) => `/?as=${key}`;

/** Signs in as anyone does: asks for a code, reads it in the SMS and sends it back. */
async function tokenFor(phone: string) {
  await call(devApi.forgetCodes, { body: { phone } });
  await call(authApi.requestCode, { body: { phone } });
  const { items } = await call(devApi.inbox);
  const code = items.find((sms) => sms.to === phone && sms.code)?.code ?? '';
  const { token } = await call(authApi.verifyCode, { body: { phone, code } });
  return token;
}

/** Makes this tab the phone of the sample person that `?as=` names. Runs before the app starts. */
export async function followSignInLink() {
  const url = new URL(location.href);
  const key = url.searchParams.get('as');
  if (key === null) return;
  const account = sampleAccounts.find((account) => account.key === key.toLowerCase());
  if (!account) throw new Error(`"${key}" is not one of the people in dev/samples/people.ts`);

  const token = await tokenFor(account.phone);
  sessionStorage.clear();
  await tokenStore.set(token);
  url.searchParams.delete('as');
  history.replaceState(null, '', url);
}
