import { SECOND } from '@dilasa/core/time';
import type { SmsSender } from './sms-sender';

export const SMS_TIMEOUT = 10 * SECOND;

/** Posts each message as JSON to the operator's gateway. Any 2xx is success. */
export const gatewaySender = (url: string, token?: string): SmsSender => ({
  async send(sms) {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(sms),
      // Following a redirect would turn the POST into a GET, whose 200 sent nothing.
      redirect: 'error',
      signal: AbortSignal.timeout(SMS_TIMEOUT),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
  },
});
