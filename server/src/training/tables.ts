import type { Progress } from '@dilasa/core/training';
import { jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { users } from '../people/tables';

export const moduleProgress = pgTable(
  'module_progress',
  {
    caregiverId: uuid()
      .notNull()
      .references(() => users.id),
    /** Modules are files, not rows. One that leaves the course and returns finds its progress. */
    moduleId: uuid().notNull(),
    progress: jsonb().$type<Progress>().notNull().default({}),
    completedAt: instant(),
  },
  (row) => [primaryKey({ columns: [row.caregiverId, row.moduleId] })],
);
