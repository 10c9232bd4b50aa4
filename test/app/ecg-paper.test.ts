import { expect, test } from '@jest/globals';
import { layOutPaper } from '@/ecg/paper';
import recorded from '../../dev/samples/ecg-strip.json';

const placesOn = ({ trace }) =>
  trace
    .slice(1)
    .split('L')
    .map((place) => place.split(' ').map(Number));

test('a second is 25 mm and a millivolt 10 mm, upward', () => {
  const microvolts = [...Array(100).fill(0), 1000];
  const places = placesOn(layOutPaper({ sampleRate: 100, microvolts }, 600).lines[0]);
  const [[x0, y0], [x1, y1]] = [places[0], places[100]];
  expect([x1 - x0, y0 - y1]).toEqual([25, 10]);
});

test.each([246, 620])('all 37 beats of a real strip lie on paper %i points wide', (width) => {
  const paper = layOutPaper(recorded, width);
  const places = paper.lines.flatMap(placesOn);
  const halfAMillivolt = 10;
  const upstrokes = places.filter(
    ([, y], at) => y < halfAMillivolt && places[at - 1][1] >= halfAMillivolt,
  );

  expect(upstrokes).toHaveLength(37);
  expect(places.filter(([x, y]) => x > paper.width || y < 0 || y > paper.height)).toEqual([]);
});
