import { toAsciiDigits } from '../input';

// `cap` is a form only in front of a name, because a search for captopril starts with it.
const DOSAGE_FORM = /\b(tab|tablets?|capsules?|inj)\b|^cap(?=[. ]+(\d-)?[^\d. ])/g;

/** Drops the dosage form and separates the words: `Tab. Ecosprin-AV 75` gives `ecosprin av 75`. */
export const normalizeDrugName = (name: string) =>
  toAsciiDigits(name)
    .toLowerCase()
    // Three letters, so that `telma40` is split and `b12` is not.
    .replace(/([a-z]{3})([\d(])/g, '$1 $2')
    .replace(DOSAGE_FORM, ' ')
    .replace(/(\s|-|\.(?!\d))+/g, ' ')
    .trim();
