import type { Sms } from '@dilasa/server/sms/sms-sender';

/** An `SmsSender` that keeps what it sends. Replace `gateway` to make sending fail or hang. */
export function smsInbox() {
  const sent: Sms[] = [];
  const inbox = {
    sent,
    gateway: undefined as ((sms: Sms) => Promise<unknown>) | undefined,
    async send(sms: Sms) {
      await inbox.gateway?.(sms);
      sent.push(sms);
    },
    /** Makes every send hang until `resume`. `pending` lists the messages that hang. */
    suspend() {
      const pending: Sms[] = [];
      let resume: () => void;
      const resumed = new Promise<void>((resolve) => (resume = resolve));
      inbox.gateway = (sms) => {
        pending.push(sms);
        return resumed;
      };
      return { pending, resume };
    },
    to: (phone: string) => sent.filter(({ to }) => to === phone),
    lastCode: (phone: string) =>
      inbox
        .to(phone)
        .findLast(({ template }) => template === 'sign_in_code')
        ?.text.match(/\d{6}/)?.[0],
  };
  return inbox;
}
