import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drugSchema } from '../prescriptions';
import reference from './reference.json';
import { searchDrugs } from './search';

const namesFor = (typed) => searchDrugs(typed).map(({ drug }) => drug.name);

test.for([
  ['aspirin', 'aspirin', null],
  ['Ecosprin', 'aspirin', 'Ecosprin'],
  ['Tab. Ecosprin-AV 75 mg', 'aspirin / atorvastatin', 'Ecosprin AV'],
  ['Cap. Ecosprin AV', 'aspirin / atorvastatin', 'Ecosprin AV'],
  ['TELMA40', 'telmisartan', 'Telma'],
  ['dolo ६५०', 'acetaminophen', 'Dolo'],
  ['paracetmol', 'acetaminophen', 'paracetamol'],
  ['asprin', 'aspirin', null],
  ['klopidogrel', 'clopidogrel', null],
  ['atorva', 'atorvastatin', null],
  ['valsartan + sacubitril', 'sacubitril / valsartan', null],
  ['vitamin b12', 'vitamin B12', null],
])('%s finds %s first', ([typed, name, knownAs]) => {
  expect(searchDrugs(typed)[0].drug).toMatchObject({ name, knownAs });
});

test('an ingredient whose salts have brands ranks with the branded drugs', () => {
  expect(namesFor('met')).toContain('metoprolol');
});

test('`cap` alone is a prefix, not a dosage form', () => {
  expect(namesFor('cap')).toContain('captopril');
});

test('every brand, and a spread of ingredients, finds its own drug', () => {
  const sample = reference.filter((row, index) => row.length > 2 || index % 25 === 0);
  for (const [name, , ...otherNames] of sample) {
    for (const typed of [name, ...otherNames]) expect(namesFor(typed), typed).toContain(name);
  }
});

test('the reference is whole, and invents no code', () => {
  expect(reference).toHaveLength(2223);
  expect(reference.filter(([, rxcui]) => !rxcui)).toHaveLength(37);
  expect(searchDrugs('Ecosprin').map(({ drug }) => drug.rxcui)).toEqual(['1191', null, null]);
});

test.for(['', '  ', '75 mg', '(((', '"', 'एस्पिरिन', 'zzzzzz'])('%j finds nothing', (typed) => {
  expect(searchDrugs(typed)).toEqual([]);
});

test('any text gives at most five valid drugs, each once', () => {
  fc.assert(
    fc.property(fc.string(), (typed) => {
      const drugs = searchDrugs(typed).map(({ drug }) => drugSchema.parse(drug));
      expect(drugs.length).toBeLessThanOrEqual(5);
      expect(new Set(drugs.map(({ name }) => name)).size).toBe(drugs.length);
    }),
  );
});
