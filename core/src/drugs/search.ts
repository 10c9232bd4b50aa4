import uFuzzy from '@leeoniya/ufuzzy';
import { toAsciiDigits } from '../input';
import type { Drug } from '../prescriptions';
import reference from './reference.json';

export interface DrugMatch {
  drug: Drug;
  /** All its Indian brands and spellings. */
  otherNames: string[];
}

const MAX_MATCHES = 8;
const MAX_TYPED = 60;
const WORDS_IN_ANY_ORDER = 2;

const entries = reference.flatMap(([name = '', code, ...otherNames]) =>
  [null, ...otherNames].map((knownAs) => ({
    drug: { name, rxcui: code || null, knownAs },
    otherNames,
    words: wordsOf(knownAs ?? name),
  })),
);
type Entry = (typeof entries)[number];

const haystack = entries.map(({ words }) => words);

// Each typed word may have one letter wrong, missing, extra or swapped, and must begin a word.
const matcher = new uFuzzy({ intraMode: 1, intraSlice: [0, Infinity], interLft: 2 });

/** `Tab. Ecosprin-AV 75 mg` gives `ecosprin av`: the reference has no forms or strengths. */
function wordsOf(text: string) {
  return toAsciiDigits(text)
    .toLowerCase()
    .replace(/([a-z]{3})(\d)/g, '$1 $2')
    .split(/[^a-z\d]+/)
    .filter((word) => !/^(\d*(mg|mcg|ml|iu)?|tab|tablets?|capsules?|inj)$/.test(word))
    .join(' ');
}

/** A whole name first, then names that begin so, those of drugs well known in India ahead. */
function closeness({ words, otherNames }: Entry, needle: string) {
  if (words === needle) return 0;
  if (!words.startsWith(needle)) return 3;
  return otherNames.length > 0 ? 1 : 2;
}

/** The best matches among ingredients and brands, each drug once. */
export function searchDrugs(typed: string): DrugMatch[] {
  const needle = wordsOf(typed.slice(0, MAX_TYPED));
  const [, info, order] = matcher.search(haystack, needle, WORDS_IN_ANY_ORDER, Infinity);
  if (!info) return [];

  const ranked = order
    .flatMap((place) => entries[info.idx[place] ?? -1] ?? [])
    .sort((a, b) => closeness(a, needle) - closeness(b, needle));

  const matches = new Map<string, DrugMatch>();
  for (const { drug, otherNames } of ranked) {
    if (matches.size === MAX_MATCHES) break;
    if (matches.has(drug.name)) continue;
    // Halfway through "atorvastatin", nobody has asked for the brand Atorva.
    const knownAs = wordsOf(drug.name).startsWith(needle) ? null : drug.knownAs;
    matches.set(drug.name, { drug: { ...drug, knownAs }, otherNames });
  }
  return [...matches.values()];
}
