import type { SmsTemplate } from './templates';

export interface Sms {
  /** E.164. */
  to: string;
  text: string;
  /** Indian carriers deliver only texts that match a registered template. */
  template: SmsTemplate;
}

export interface SmsSender {
  /** Rejects unless the message was accepted for delivery. */
  send(sms: Sms): Promise<void>;
}
