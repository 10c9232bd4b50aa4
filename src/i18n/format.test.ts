import { expect, test } from 'vitest';
import * as english from './en';
import { createFormat } from './format';
import * as hindi from './hi';
import { loadLanguage } from './i18n';
import { shortName } from './names';

// Ten past midnight on 8 January in India, and still the 7th in UTC and in Toronto.
const now = '2027-01-07T18:40:00.000Z';

test('dates and times are those of India', () => {
  const format = createFormat('en');
  expect(format.weekdayDate(now)).toBe('Fri 8 Jan');
  expect(format.dayTime(now, now)).toBe('Today, 12:10 am');
  expect(format.dayTime('2027-01-07T18:20:00.000Z', now)).toBe('Yesterday, 11:50 pm');
  expect(format.day('2026-12-30', now)).toBe('30 Dec 2026');
});

test('Hindi names the part of the day, and keeps Latin digits in Indian groups', async () => {
  await loadLanguage('hi');
  const format = createFormat('hi');
  expect(format.dayTime('2027-01-02T11:00:00.000Z', now)).toBe('2 जनवरी, शाम 4:30');
  expect(format.ago('2027-01-07T17:30:00.000Z', now)).toBe('1 घंटा पहले');
  expect(format.number(100_000)).toBe('1,00,000');
});

test.each([
  ['Dr. Meera Iyer', 'Dr. Iyer'],
  ['Dr Suresh K.', 'Dr Suresh'],
  ['डॉ. मीरा अय्यर', 'डॉ. अय्यर'],
  ['K. S. Anita Rao', 'Anita'],
  ['Drishti Shah', 'Drishti'],
  ['A. K.', 'A. K.'],
])('%s is called %s', (name, called) => {
  expect(shortName(name)).toBe(called);
});

test('each Hindi sentence has the placeholders of its English one', () => {
  const placeholders = (words) =>
    typeof words === 'string'
      ? new Set(words.match(/{{(?!count)\w+/g))
      : Object.fromEntries(Object.entries(words).map(([key, part]) => [key, placeholders(part)]));

  expect(placeholders(hindi)).toEqual(placeholders(english));
});
