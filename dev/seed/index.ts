import { users } from '@dilasa/server/people/tables';
import type { Services } from '@dilasa/server/services';
import { transact } from '@dilasa/server/work';
import { sql } from 'drizzle-orm';
import { seedAppointments } from './appointments';
import { seedChat } from './chat';
import { seedDevices } from './devices';
import { seedEcg } from './ecg';
import { seedEscalations } from './escalations';
import { seedIncidents } from './incidents';
import { openSampleConsult } from './open-consult';
import { seedOrders } from './orders';
import { seedPeople } from './people';
import { seedPlan } from './plan';
import { seedRanges } from './ranges';
import { seedReadings } from './readings';
import type { Seed } from './seed';
import { seedTracker } from './tracker';
import { seedTraining } from './training';

/** In order. Each runs once per database, so a new one reaches an existing database too. */
const seeds: Record<string, Seed> = {
  people: seedPeople,
  devices: seedDevices,
  readings: seedReadings,
  ranges: seedRanges,
  ecg: seedEcg,
  tracker: seedTracker,
  incidents: seedIncidents,
  plan: seedPlan,
  escalations: seedEscalations,
  training: seedTraining,
  chat: seedChat,
  appointments: seedAppointments,
  orders: seedOrders,
};

/** One transaction, so that the server's timers never meet a past emergency half told. */
export const seedOnce = (services: Services) =>
  transact(services, async (work) => {
    const { db } = work;
    await db.execute(sql`create table if not exists dev_seeds (name text primary key)`);
    const { rows: done } = await db.execute(sql`select name from dev_seeds`);
    if (done.length === 0 && (await db.$count(users)) > 0) {
      console.warn('This database has people of its own, so no sample people were added.');
      return;
    }
    for (const [name, seed] of Object.entries(seeds)) {
      if (done.some((row) => row.name === name)) continue;
      await seed(work, services);
      await db.execute(sql`insert into dev_seeds values (${name})`);
    }
    // At every start, since a call is open for only an hour.
    await openSampleConsult(work);
  });
