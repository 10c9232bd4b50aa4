import type { Direction, Finding, Severity, Vital } from '@dilasa/core/readings';
import { useTranslation } from 'react-i18next';
import type { advice } from '@/i18n/en/advice';

type Step = keyof typeof advice;

const ON_LOW_SUGAR: Step[] = ['takeSugar', 'retestSugar', 'lowSugarSigns'];
const ON_ODD_VALUE = {
  high: ['callTeam', 'warningSigns'],
  low: ['callTeam', 'warningSigns'],
} as const;

/** Model-written from public guidance. No step ever changes a medicine. */
const ADVICE: Record<Vital, Record<Severity, Record<Direction, readonly Step[]>>> = {
  blood_pressure: {
    warning: { high: ['restAndRepeat'], low: ['riseSlowly', 'restAndRepeat'] },
    critical: {
      high: ['repeatSoon', 'callIfSame', 'warningSigns'],
      low: ['lieDown', 'callIfSame', 'warningSigns'],
    },
  },
  heart_rate: {
    warning: { high: ['restAndRepeat'], low: ['restAndRepeat', 'askBeforeDose'] },
    critical: {
      high: ['repeatSoon', 'callIfSame', 'warningSigns'],
      low: ['lieDown', 'callIfSame', 'warningSigns'],
    },
  },
  spo2: {
    warning: { high: ['restAndRepeat'], low: ['sitUpright', 'callIfSame'] },
    critical: { high: ['sitUpright', 'warningSigns'], low: ['sitUpright', 'lowOxygenSigns'] },
  },
  glucose: {
    warning: { high: ['washAndRetest', 'avoidSweets'], low: ON_LOW_SUGAR },
    critical: { high: ['washAndRetest', 'emergencyIfSame', 'highSugarSigns'], low: ON_LOW_SUGAR },
  },
  weight: {
    warning: { high: ['weighAgain', 'fluidSigns'], low: ['weighAgain', 'dryingSigns'] },
    critical: ON_ODD_VALUE,
  },
  steps: { warning: { high: ['restToday'], low: [] }, critical: ON_ODD_VALUE },
};

export function useAdvice(vital: Vital, finding: Finding | null): string[] {
  const { t } = useTranslation();
  if (!finding) return [];
  return ADVICE[vital][finding.severity][finding.direction].map((step) => t(`advice.${step}`));
}
