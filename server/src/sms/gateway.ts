import { SECOND } from '@dilasa/core/time';
import { request } from 'undici';
import type { SmsSender } from './sms-sender';

export const SMS_TIMEOUT = 10 * SECOND;

/** Posts each message as JSON to the operator's gateway. Any 2xx is success. */
export const gatewaySender = (url: string, token?: string): SmsSender => ({
  async send(sms) {
    const { statusCode, body } = await request(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(sms),
      signal: AbortSignal.timeout(SMS_TIMEOUT),
    });
    await body.dump();
    // A redirect is a failure: following it would turn the POST into a GET that sends nothing.
    if (statusCode >= 300) throw new Error(`The SMS gateway answered ${statusCode}`);
  },
});
