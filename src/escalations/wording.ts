import type { Escalation } from '@dilasa/core/escalations';
import { lengthOf } from '@dilasa/core/plan';
import type { TFunction } from 'i18next';
import { textOf } from '@/plan/wording';

/** `Medicines missed for 3 days` */
export const headlineOf = (t: TFunction, { cause, missed }: Escalation) =>
  t(`escalations.causes.${cause}`, { days: missed && lengthOf(missed) });

/** What was missed, medicines first, or the care manager's own words. */
export const reasonOf = (t: TFunction, { missed, reason }: Escalation) =>
  missed ? missed.items.map((item) => textOf(t, item)).join(', ') : reason;
