import { frequencies, planItemKinds, type Dose, type Preset } from '@dilasa/core/plan';
import { getTableColumns, isNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, randomId } from '../db/columns';
import { patientId } from '../patients/tables';
import { userId } from '../people/tables';
import { courseColumns } from '../prescriptions/course';
import { prescriptions } from '../prescriptions/tables';

/** A patient gets a row with the first change to their plan. */
export const carePlans = pgTable(
  'care_plans',
  {
    patientId: patientId().primaryKey(),
    goals: text().array().notNull().default([]),
    updatedAt: instant().notNull(),
    /** The first day that the three-day rule has yet to judge. */
    uncheckedFrom: date().notNull(),
  },
  (plan) => [index('care_plans_to_check').on(plan.uncheckedFrom)],
);

export const planItems = pgTable(
  'plan_items',
  {
    id: randomId(),
    position: integer().generatedAlwaysAsIdentity(),
    patientId: patientId(),
    kind: text({ enum: planItemKinds }).notNull(),
    text: text().notNull(),
    note: text().notNull(),
    frequency: text({ enum: frequencies }).notNull(),
    preset: text().$type<Preset['name']>(),
    prescriptionId: uuid().references(() => prescriptions.id),
    dose: jsonb().$type<Dose>(),
    ...courseColumns(),
    authorId: userId().notNull(),
  },
  (item) => [
    index('plan_items_by_patient').on(item.patientId),
    uniqueIndex('plan_items_one_a_dose')
      .on(item.prescriptionId, sql`(dose ->> 'time')`)
      .where(isNull(item.stoppedOn)),
    check(
      'plan_items_medicines_are_prescribed',
      sql`(kind = 'medication') = (prescription_id is not null and dose is not null)`,
    ),
  ],
);

/** An item as the API gives it. */
export const itemColumns = { ...getTableColumns(planItems), planId: planItems.patientId };

export const ticks = pgTable(
  'ticks',
  {
    planItemId: uuid()
      .notNull()
      .references(() => planItems.id),
    date: date().notNull(),
    done: boolean().notNull(),
  },
  (tick) => [primaryKey({ columns: [tick.planItemId, tick.date] })],
);

export const planPauses = pgTable(
  'plan_pauses',
  { patientId: patientId(), firstDay: date().notNull(), lastDay: date() },
  (pause) => [primaryKey({ columns: [pause.patientId, pause.firstDay] })],
);
