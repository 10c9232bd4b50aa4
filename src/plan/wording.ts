import type { RiskLevel } from '@dilasa/core/patients';
import type { PlanItem } from '@dilasa/core/plan';
import { amountText } from '@dilasa/core/prescriptions';
import type { TFunction } from 'i18next';
import { keepWithUnit, withFood } from '@/prescriptions/wording';

/** A preset reads in the viewer's language. Anything else stays as its author wrote it. */
export const textOf = (t: TFunction, { preset, text }: Pick<PlanItem, 'preset' | 'text'>) =>
  preset ? t(`presets.${preset}.text`) : text;

export const noteOf = (t: TFunction, { preset, note }: Pick<PlanItem, 'preset' | 'note'>) =>
  preset ? t(`presets.${preset}.note`) : note;

/** `Aspirin 75 mg`, or `Warfarin 2 mg × ½` for a dose that is not a single one. */
export function titleOf(t: TFunction, item: PlanItem) {
  const { text, dose } = item;
  if (!dose) return textOf(t, item);
  return keepWithUnit(dose.amount === 1 ? text : `${text} ×\u00a0${amountText(dose.amount)}`);
}

/** `Morning, after food (Ecosprin)`, with any note on a line of its own. */
export function detailOf(t: TFunction, item: PlanItem) {
  const { dose, note } = item;
  if (!dose) return noteOf(t, item);
  const when = withFood(t, t(`prescriptions.times.${dose.time}`), dose.food);
  return [dose.knownAs ? `${when} (${dose.knownAs})` : when, note].filter(Boolean).join('\n');
}

/** What a risk level changes for the patient. */
export const riskDetail = (t: TFunction, level: RiskLevel) =>
  t(level === 'high' ? 'plan.risk.whenHigh' : 'plan.risk.otherwise');
