import { dosePattern, type Prescription } from '@dilasa/core/prescriptions';
import type { TFunction } from 'i18next';

/** Keeps `25 mg` on one line. */
export const keepWithUnit = (medicine: string) => medicine.replace(/(\d) /g, '$1\u00a0');

/** `1-0-1` or `As needed` */
export const scheduleOf = (t: TFunction, { doses }: Pick<Prescription, 'doses'>) =>
  doses ? dosePattern(doses) : t('prescriptions.asNeeded');

/** `Morning, after food`. Food is left out when it does not matter. */
export const withFood = (t: TFunction, when: string, food: Prescription['food']) =>
  food === 'any_time' ? when : `${when}, ${t(`prescriptions.foods.${food}`).toLowerCase()}`;

/** `Ecosprin · 1-0-1, after food` */
export const directionsOf = (t: TFunction, prescription: Prescription) =>
  [prescription.drug.knownAs, withFood(t, scheduleOf(t, prescription), prescription.food)]
    .filter(Boolean)
    .join(' · ');
