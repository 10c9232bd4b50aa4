import { customType, uuid } from 'drizzle-orm/pg-core';

/** A moment that reads as an ISO instant, so that a row is already in the API's form. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});

export const randomId = () => uuid().primaryKey().defaultRandom();
