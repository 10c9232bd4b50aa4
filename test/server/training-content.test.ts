import { languages } from '@dilasa/core/people';
import { directions, vitals } from '@dilasa/core/readings';
import { lessonForAlert } from '@dilasa/core/training';
import { CONTENT_FOLDER } from '@dilasa/server/paths';
import { readCatalogue } from '@dilasa/server/training/catalogue';
import { describe, expect, test } from 'vitest';
import { copyOfContent } from '../support/content';

const ambulanceNumber = '1298';
const catalogue = readCatalogue({ contentRoot: CONTENT_FOLDER, ambulanceNumber });

const linesOf = (lesson) => [
  lesson.title,
  lesson.body,
  ...['goals', 'dos', 'donts', 'callAmbulance', 'callCareTeam', 'recap'].flatMap(
    (part) => lesson[part],
  ),
  ...lesson.steps.flatMap(({ title, points }) => [title, ...points]),
  ...lesson.questions.flatMap(({ situation, options }) => [
    situation,
    ...options.flatMap(({ text, why }) => [text, why]),
  ]),
];
const numbersIn = (line) => (line.match(/\d+(\.\d+)?/g) ?? []).sort();

test.for(languages)(
  'the course has nine modules in %s, each with a video and sources',
  (language) => {
    expect(catalogue[language]).toHaveLength(9);
    for (const { videoUrl, sources } of catalogue[language]) {
      expect(videoUrl).toContain(`video.${language}.mp4`);
      expect(sources).not.toHaveLength(0);
    }
  },
);

test.for(catalogue.en)('$title is in Hindi line for line, with the same numbers', (english) => {
  const hindi = linesOf(catalogue.hi.find(({ id }) => id === english.id));
  expect(hindi.filter((line) => !/[\u0900-\u097f]/.test(line))).toEqual([]);
  expect(hindi.map(numbersIn)).toEqual(linesOf(english).map(numbersIn));
});

test('the ambulance number comes from the setting', () => {
  const text = [...catalogue.en, ...catalogue.hi].flatMap(linesOf).join('\n');
  expect(text).toContain('Call 1298');
  expect(text).not.toMatch(/\b108\b|\$/);
});

test('every alert has a lesson', () => {
  const alerts = [
    ...vitals.flatMap((vital) => directions.map((direction) => ({ vital, direction }))),
    { kind: 'sos' },
    { kind: 'missed_adherence' },
  ];
  expect(alerts.filter((alert) => !lessonForAlert(catalogue.en, alert))).toEqual([]);
});

describe('a module is refused, by the name of its file,', () => {
  test.for([
    ['a language', 'modules/measuring-bp/hi.yaml'],
    ['a video', 'media/measuring-bp/video.hi.mp4'],
    ['a picture', 'media/measuring-bp/cuff.webp'],
  ])('when it lacks %s', ([, file]) => {
    const { contentRoot, remove } = copyOfContent();
    remove(file);
    expect(() => readCatalogue({ contentRoot, ambulanceNumber })).toThrow(file);
  });

  test.for([
    ['lacks a source', 'module', /sources:.*?\nunsourced:/s, 'sources: []\nunsourced:'],
    ['lacks a step in one language', 'hi', '  cuff:', '  kuff:'],
    ['lacks an option in one language', 'en', '      wait:', '      weight:'],
    ['has no right answer', 'module', 'right: wait', 'right: none'],
    ['is not YAML', 'en', 'goals:', 'goals: ['],
  ])('when it %s', ([, name, from, to]) => {
    const { contentRoot, edit } = copyOfContent();
    const file = `modules/measuring-bp/${name}.yaml`;
    edit(file, from, to);
    expect(() => readCatalogue({ contentRoot, ambulanceNumber })).toThrow(file);
  });
});

test('a copied module needs an id of its own', () => {
  const { contentRoot, edit } = copyOfContent();
  edit('modules/measuring-bp/module.yaml', /^id: .*/, `id: ${catalogue.en[0].id}`);
  expect(() => readCatalogue({ contentRoot, ambulanceNumber })).toThrow('have the same id');
});
