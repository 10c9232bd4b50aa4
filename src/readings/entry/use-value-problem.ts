import { offScaleSide, VALID_VALUES, vitalOf, type ReadingType } from '@dilasa/core/readings';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { useProblemText } from '@/i18n/problems';
import { useVitalWording } from '../wording';

/** Words the problem of a typed value. One beyond the limits is told them, with their unit. */
export function useValueProblem(type: ReadingType, problem: string | undefined) {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const unit = useVitalWording().unit(vitalOf(type));
  if (!offScaleSide(problem)) return problemText(problem);
  const { min, max } = VALID_VALUES[type];
  return t('readings.entry.limits', { min: format.number(min), max: format.number(max), unit });
}
