import type { RiskLevel } from '@dilasa/core/patients';
import type { PlanItem } from '@dilasa/core/plan';
import { amountText } from '@dilasa/core/prescriptions';
import type { TFunction } from 'i18next';
import { withFood } from '@/prescriptions/wording';

/** A preset reads in the viewer's language. Anything else stays as its author wrote it. */
export const textOf = (t: TFunction, { preset, text }: Pick<PlanItem, 'preset' | 'text'>) =>
  preset ? t(`presets.${preset}.text`) : text;

export const noteOf = (t: TFunction, { preset, note }: Pick<PlanItem, 'preset' | 'note'>) =>
  preset ? t(`presets.${preset}.note`) : note;

/** `Aspirin 75 mg`, or `Warfarin 2 mg × ½` for a dose that is not a single one. */
export const titleOf = (t: TFunction, item: PlanItem) =>
  item.dose && item.dose.amount !== 1
    ? `${item.text} × ${amountText(item.dose.amount)}`
    : textOf(t, item);

/** `Morning, after food · Ecosprin`, with any note on a line of its own. */
export function detailOf(t: TFunction, item: PlanItem) {
  const { dose } = item;
  const when = dose && withFood(t, t(`prescriptions.times.${dose.time}`), dose.food);
  const directions = [when, dose?.knownAs].filter(Boolean).join(' · ');
  return [directions, noteOf(t, item)].filter(Boolean).join('\n');
}

/** What a risk level changes for the patient. */
export const riskDetail = (t: TFunction, level: RiskLevel) =>
  t(level === 'high' ? 'plan.risk.whenHigh' : 'plan.risk.otherwise');
