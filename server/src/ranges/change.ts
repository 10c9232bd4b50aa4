import { isDeepStrictEqual } from 'node:util';
import type { RangeChange } from '@dilasa/core/ranges';
import { DEFAULT_RANGES, readingTypes } from '@dilasa/core/readings';
import { dayOf } from '@dilasa/core/time';
import { and, eq } from 'drizzle-orm';
import { announceChange, bumpPatientVersion } from '../access/circle';
import type { InCircle } from '../access/policy';
import { audit } from '../audit/audit';
import type { Work } from '../work';
import { vitalRanges } from './tables';

/** Readings that have already arrived keep their verdict. */
export async function changeRanges(work: Work, { actor, circle }: InCircle, change: RangeChange) {
  const { db, now } = work;
  const { patientId, ranges } = circle;
  const changes = readingTypes
    .filter((type) => change[type] !== undefined)
    .map((type) => ({
      type,
      from: ranges[type] ?? null,
      to: change[type] ?? DEFAULT_RANGES[type] ?? null,
    }))
    .filter(({ from, to }) => !isDeepStrictEqual(from, to));
  if (changes.length === 0) return;

  for (const { type, to } of changes) {
    await db
      .delete(vitalRanges)
      .where(and(eq(vitalRanges.patientId, patientId), eq(vitalRanges.type, type)));
    if (!to || isDeepStrictEqual(to, DEFAULT_RANGES[type])) continue;
    const unjudgedFrom = type === 'steps' ? dayOf(now) : null;
    await db
      .insert(vitalRanges)
      .values({ ...to, patientId, type, setBy: actor.id, setAt: now, unjudgedFrom });
  }
  await bumpPatientVersion(work, circle);
  await audit(work, {
    action: 'ranges_changed',
    actorId: actor.id,
    patientId,
    detail: { changes },
  });
  announceChange(work, circle, 'patient');
}
