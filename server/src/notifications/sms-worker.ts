import { startPolling } from '../jobs/polling';
import type { Services } from '../services';
import { withoutTransaction } from '../work';
import { sendClaimedSms } from './send-sms';
import { claimDueSms, releaseSms, type SmsQueueName } from './sms-queue';

const POLL_INTERVAL_MS = 200;
const MAX_IN_FLIGHT = 50;

/**
 * Sends one queue's due SMS. A poll does not wait for the gateway, so a hung request occupies only
 * its own slot. Returns the function that stops the worker, after a last poll and its requests.
 */
export function startSmsWorker(services: Services, queueName: SmsQueueName) {
  const { database, log } = services;
  const inFlight = new Set<Promise<void>>();

  async function dispatchDueSms() {
    const limit = MAX_IN_FLIGHT - inFlight.size;
    for (const sms of await claimDueSms(withoutTransaction(services), queueName, limit)) {
      const attempt: Promise<void> = sendClaimedSms(services, sms)
        .then((outcome) => releaseSms(database.db, sms, outcome))
        .catch((err: unknown) => log.error({ err }, 'An SMS stays claimed until its lease ends'))
        .finally(() => inFlight.delete(attempt));
      inFlight.add(attempt);
    }
  }

  const stopPolling = startPolling(dispatchDueSms, POLL_INTERVAL_MS, log);
  return async () => {
    await stopPolling();
    await dispatchDueSms().catch((err: unknown) => log.error({ err }, 'The last SMS poll failed'));
    await Promise.all(inFlight);
  };
}
