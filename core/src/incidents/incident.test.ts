import { describe, expect, test } from 'vitest';
import { SECOND } from '../time';
import { isUnanswered, type IncidentStatus, type TimelineKind } from './incident';

const toInstant = (seconds: number) => new Date(seconds * SECOND).toISOString();

const createIncident = (status: IncidentStatus, ...entries: [TimelineKind, number][]) => ({
  status,
  awaitsResponse: true,
  timeline: entries.map(([kind, seconds]) => ({ kind, at: toInstant(seconds), by: null })),
});

describe('isUnanswered', () => {
  test('is true from 60 seconds after the SOS was raised', () => {
    const incident = createIncident('raised', ['raised', 0]);
    expect(isUnanswered(incident, toInstant(59))).toBe(false);
    expect(isUnanswered(incident, toInstant(60))).toBe(true);
  });

  test('is false once a care manager has responded', () => {
    const incident = {
      ...createIncident('responding', ['raised', 0], ['responding', 10]),
      awaitsResponse: false,
    };
    expect(isUnanswered(incident, toInstant(600))).toBe(false);
  });

  test('counts from the first repeated SOS after the latest response', () => {
    const incident = createIncident(
      'responding',
      ['raised', 0],
      ['responding', 10],
      ['repeated', 100],
      ['repeated', 150],
    );
    expect(isUnanswered(incident, toInstant(159))).toBe(false);
    expect(isUnanswered(incident, toInstant(160))).toBe(true);
  });

  test('ignores the response of a care manager who was then deactivated', () => {
    const incident = createIncident('raised', ['raised', 0], ['responding', 10]);
    expect(isUnanswered(incident, toInstant(60))).toBe(true);
  });
});
