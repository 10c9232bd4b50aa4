import { languages, roles } from '@dilasa/core/people';
import { isNull } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../db/columns';

export const ONE_PERSON_A_PHONE = 'users_one_person_a_phone';

export const users = pgTable(
  'users',
  {
    id: randomId(),
    phone: text().notNull(),
    name: text().notNull(),
    role: text({ enum: roles }).notNull(),
    language: text({ enum: languages }).notNull().default('en'),
    createdAt: instant().notNull(),
    deactivatedAt: instant(),
  },
  (user) => [
    uniqueIndex(ONE_PERSON_A_PHONE).on(user.phone).where(isNull(user.deactivatedAt)),
    index('users_by_role').on(user.role),
  ],
);

export const userId = () => uuid().references(() => users.id);

export const isActiveUser = isNull(users.deactivatedAt);
