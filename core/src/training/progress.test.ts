import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lastActiveAt, mergeProgress, progressReportSchema } from './progress';

const at = (minute) => `2027-01-07T10:0${minute}:00.000Z`;

// Few distinct times, so that ties are common.
const stamped = (value) => fc.record({ value, at: fc.nat(3).map(at) });
const reports = fc.array(
  fc.record(
    {
      place: stamped(fc.constantFrom('sit', 'cuff', 'recap')),
      videoSeconds: stamped(fc.nat(90)),
      answers: fc.dictionary(fc.constantFrom('chai', 'high'), stamped(fc.constantFrom('a', 'b'))),
    },
    { requiredKeys: [] },
  ),
);

test('reports give the same progress in any order, however often they are replayed', () => {
  const deliveries = reports.chain((sent) =>
    fc.tuple(
      fc.constant(sent),
      fc.shuffledSubarray([...sent, ...sent], { minLength: sent.length * 2 }),
    ),
  );
  fc.assert(
    fc.property(deliveries, ([sent, received]) => {
      expect(received.reduce(mergeProgress, {})).toEqual(sent.reduce(mergeProgress, {}));
    }),
    { seed: 110 },
  );
});

test('a late report loses its stale place but keeps its answer', () => {
  const known = { place: { value: 'recap', at: at(5) } };
  const answers = { chai: { value: 'wait', at: at(2) } };
  const merged = mergeProgress(known, { place: { value: 'sit', at: at(1) }, answers });
  expect(merged).toEqual({ ...known, answers });
  expect(lastActiveAt(merged)).toBe(at(5));
});

test('going back in the video is remembered', () => {
  const rewound = { videoSeconds: { value: 5, at: at(2) } };
  expect(mergeProgress({ videoSeconds: { value: 60, at: at(1) } }, rewound)).toEqual(rewound);
});

test('times with an offset are compared as moments', () => {
  const report = { place: { value: 'sit', at: '2027-01-07T15:31:00+05:30' } };
  expect(progressReportSchema.parse(report).place.at).toBe(at(1));
});
