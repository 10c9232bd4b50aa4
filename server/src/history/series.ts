import type { Range, Ranges, ReadingType } from '@dilasa/core/readings';
import {
  and,
  eq,
  getTableColumns,
  gte,
  isNotNull,
  lt,
  notBetween,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { keptReadingsOf, readings } from '../readings/tables';
import { heartRateHours } from './tables';

export interface Span {
  patientId: string;
  from: string;
  to: string;
}

/** One patient's readings of one type, as rows that each summarise an hour or a single reading. */
export interface Series {
  type: ReadingType;
  table: PgTable;
  filter: SQL | undefined;
  startAt: PgColumn;
  readingCount: PgColumn | SQL;
  outOfRangeCount: PgColumn | SQL;
  valueSum: PgColumn;
  minValue: PgColumn;
  minReadingId: PgColumn;
  maxValue: PgColumn;
  maxReadingId: PgColumn;
}

const getHourlySeries = (patientId: string): Series => ({
  ...getTableColumns(heartRateHours),
  type: 'heart_rate',
  table: heartRateHours,
  filter: eq(heartRateHours.patientId, patientId),
});

function getReadingSeries(patientId: string, type: ReadingType, weightRange?: Range): Series {
  const { id, value, takenAt, finding } = readings;
  // A weight may have arrived before any target, so having no finding does not put it in range.
  const isOutOfRange = or(
    isNotNull(finding),
    weightRange && notBetween(value, weightRange.min, weightRange.max),
  );
  return {
    type,
    table: readings,
    filter: keptReadingsOf(patientId, [type]),
    startAt: takenAt,
    readingCount: sql`1`,
    outOfRangeCount: sql`(${isOutOfRange})::int`,
    valueSum: value,
    minValue: value,
    minReadingId: id,
    maxValue: value,
    maxReadingId: id,
  };
}

export const getSeries = (patientId: string, type: ReadingType, target: Ranges) =>
  type === 'heart_rate'
    ? getHourlySeries(patientId)
    : getReadingSeries(patientId, type, target.weight);

/** `from` and `to` must be whole hours in the programme's time zone. `to` is exclusive. */
export const isInInterval = ({ filter, startAt }: Series, from: string | SQL, to: string | SQL) =>
  and(filter, gte(startAt, from), lt(startAt, to));
