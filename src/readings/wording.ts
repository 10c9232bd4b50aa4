import {
  typesOf,
  VALID_VALUES,
  WEIGHT_GAIN,
  type Direction,
  type Measurement,
  type Ranges,
  type Standing,
  type Vital,
} from '@dilasa/core/readings';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';

/** A measurement, or the part of an alert or a notification that tells one. */
type Shown = Pick<Measurement, 'vital' | 'value' | 'diastolic'>;

/** Puts vitals, their values and their targets into words. */
export function useVitalWording() {
  const { t } = useTranslation();
  const format = useFormat();

  const unit = (vital: Vital) => t(`readings.units.${vital}`);
  const addUnit = (vital: Vital, text: string) =>
    `${text}${vital === 'spo2' ? '' : ' '}${unit(vital)}`;
  const numbers = (values: (number | null)[]) =>
    values.flatMap((value) => (value === null ? [] : format.number(value))).join('/');
  const value = (shown: Shown) => numbers([shown.value, shown.diastolic]);

  function target(vital: Vital, ranges: Ranges, side?: Direction | null, suffix = '') {
    const halves = typesOf(vital).flatMap((type) => ranges[type] ?? []);
    if (halves.length === 0) return t('readings.target.none');

    const min = numbers(halves.map((range) => range.min));
    const max = numbers(halves.map((range) => range.max));
    const hasNoCeiling = typesOf(vital).every(
      (type) => ranges[type]?.max === VALID_VALUES[type].max,
    );
    if (side === 'high') return t('readings.target.upTo', { max: max + suffix });
    if (side === 'low' || hasNoCeiling) return t('readings.target.atLeast', { min: min + suffix });
    return t('readings.target.between', { min, max: max + suffix });
  }

  function standing(of: Standing) {
    if (typeof of === 'string') return t(`readings.standing.${of}`);
    if (of.gain) return t('readings.standing.gain', { gain: of.gain });
    return t(`readings.standing.${of.severity}.${of.direction}`);
  }

  return {
    /** `Blood pressure` */
    name: (vital: Vital) => t(`readings.vitals.${vital}`),
    /** `BP` */
    shortName: (vital: Vital) =>
      vital === 'blood_pressure' ? t('readings.bp') : t(`readings.vitals.${vital}`),
    /** `mmHg` */
    unit,
    /** `170/95` */
    value,
    /** `170/95 mmHg`, `97%` */
    withUnit: (shown: Shown) => addUnit(shown.vital, value(shown)),
    /** `90/60 to 140/90`, `no target set`, or for one side `up to 140/90` */
    target,
    /** `70 to 180 mg/dL`, `92% or more` */
    targetWithUnit: (vital: Vital, ranges: Ranges) =>
      target(vital, ranges, null, addUnit(vital, '')),
    /** `In range`, `Very high`, `Up 2.4 kg` */
    standing,
    /** `Weight up 2.4 kg within 3 days` */
    gain: (gain: number) => t('alerts.gain', { gain, days: WEIGHT_GAIN.days }),
  };
}
