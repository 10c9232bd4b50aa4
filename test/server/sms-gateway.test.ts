import { readFileSync } from 'node:fs';
import { gatewaySender } from '@dilasa/server/sms/gateway';
import { SMS_TEMPLATES } from '@dilasa/server/sms/templates';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startSmsGateway } from '../support/sms-gateway';

const SMS = { to: '+919000000001', text: 'दिलासा SOS', template: 'sos' };

async function createSender() {
  const { inbox, environment, close } = await startSmsGateway();
  onTestFinished(close);
  const sender = gatewaySender(environment.SMS_GATEWAY_URL, environment.SMS_GATEWAY_TOKEN);
  return { inbox, sender };
}

test('the sender posts `to`, `text` and `template` with the bearer token', async () => {
  const { inbox, sender } = await createSender();
  await sender.send(SMS);
  expect(inbox.sent).toEqual([SMS]);
});

test('the sender aborts a request to a hanging gateway after 10 s', async () => {
  const { inbox, sender } = await createSender();
  inbox.suspend();
  const shortTimeout = AbortSignal.timeout(100);
  const createTimeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(shortTimeout);

  await expect(sender.send(SMS)).rejects.toMatchObject({ name: 'TimeoutError' });
  expect(createTimeout).toHaveBeenCalledWith(10_000);
});

test('docs/operating.md lists the exact text of every template', () => {
  const manual = readFileSync('docs/operating.md', 'utf8');
  const texts = Object.values(SMS_TEMPLATES).flatMap(Object.values);
  expect(texts.filter((text) => !manual.includes(text))).toEqual([]);
});
