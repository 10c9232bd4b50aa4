import uFuzzy from '@leeoniya/ufuzzy';
import { normalizeDrugName, type Drug } from '../prescriptions';
import reference from './reference.json';

export interface DrugMatch {
  drug: Drug;
  /** All its Indian brands and spellings. */
  otherNames: string[];
}

/** With the free-text row, these fit a small phone's screen. */
const MAX_MATCHES = 5;
const MAX_TYPED = 70;

/** `Tab. Ecosprin-AV 75 mg` gives `ecosprin av`: the reference has no forms or strengths. */
const toSearchText = (text: string) =>
  normalizeDrugName(text)
    .split(/[^a-z\d]+/)
    .filter((word) => !/^\d*(mg|mcg|ml|iu)?$/.test(word))
    .join(' ');

/** One for each name of each drug. */
const entries = reference.flatMap(([name = '', code, ...otherNames]) =>
  [null, ...otherNames].map((knownAs) => ({
    drug: { name, rxcui: code || null, knownAs },
    otherNames,
    text: toSearchText(knownAs ?? name),
  })),
);
type Entry = (typeof entries)[number];

const haystack = entries.map(({ text }) => text);

// A typed word must begin a word of the name, with one letter wrong, missing, extra or swapped.
const matcher = new uFuzzy({ intraMode: 1, intraSlice: [0, Infinity], interLft: 2 });

/** The names that hold every word, in any order. */
function entriesWith(words: string[]): Entry[] {
  let places: number[] | undefined;
  for (const word of words) places = matcher.filter(haystack, word, places) ?? [];
  return places?.flatMap((place) => entries[place] ?? []) ?? [];
}

/** Includes metoprolol, whose brands are listed under its salts. */
const brandedIngredients = new Set(
  entries.filter(({ drug }) => drug.knownAs).map(({ drug }) => drug.name.split(' ')[0]),
);

/** The first of these on which two names differ decides between them; then the shorter wins. */
const MERITS: ((entry: Entry, needle: string) => boolean)[] = [
  ({ text }, needle) => text === needle,
  ({ text }, needle) => text.startsWith(needle),
  ({ text }, needle) => text.includes(needle),
  ({ drug, otherNames }) => otherNames.length > 0 || brandedIngredients.has(drug.name),
  ({ drug }) => drug.knownAs === null,
];

function sortBestFirst(candidates: Entry[], needle: string) {
  const getScore = (entry: Entry) =>
    MERITS.reduce((score, merit) => score * 2 + Number(merit(entry, needle)), 0);
  return candidates
    .map((entry) => ({ entry, score: getScore(entry) }))
    .sort((a, b) => b.score - a.score || a.entry.text.length - b.entry.text.length)
    .map(({ entry }) => entry);
}

/** The best matches among ingredients and brands, each drug once. */
export function searchDrugs(typed: string): DrugMatch[] {
  const needle = toSearchText(typed.slice(0, MAX_TYPED));
  const matches = new Map<string, DrugMatch>();
  for (const { drug, otherNames } of sortBestFirst(entriesWith(needle.split(' ')), needle)) {
    if (matches.size === MAX_MATCHES) break;
    if (matches.has(drug.name)) continue;
    // Halfway through "atorvastatin", nobody has asked for the brand Atorva.
    const knownAs = toSearchText(drug.name).startsWith(needle) ? null : drug.knownAs;
    matches.set(drug.name, { drug: { ...drug, knownAs }, otherNames });
  }
  return [...matches.values()];
}
