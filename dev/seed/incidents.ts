import { randomUUID } from 'node:crypto';
import { after, dayOf, momentOn, SECOND, shiftDay } from '@dilasa/core/time';
import { only } from '@dilasa/server/db/rows';
import { changeIncident } from '@dilasa/server/incidents/change';
import { openIncident } from '@dilasa/server/incidents/open';
import { markSeen, tickStep } from '@dilasa/server/incidents/protocol';
import { incidents } from '@dilasa/server/incidents/tables';
import { eq } from 'drizzle-orm';
import type { SampleKey } from '../samples/people';
import { access, at, type Seed } from './seed';

/** Farida's fall, nine days ago. No SOS is live, so that the first start sounds no alarm. */
export const seedIncidents: Seed = async (work) => {
  const id = randomUUID();
  const fellAt = momentOn(shiftDay(dayOf(work.now), -9), 19, 12);
  const by = async (person: SampleKey, seconds: number) => {
    const incident = only(await work.db.select().from(incidents).where(eq(incidents.id, id)));
    const granted = { ...(await access(work, person, 'farida')), incident };
    return [at(work, after(fellAt, seconds * SECOND)), granted] as const;
  };

  const { circle } = await access(work, 'farida', 'farida');
  await openIncident(at(work, fellAt), circle, { id, trigger: 'fall', lat: 26.9221, lng: 75.8342 });
  await changeIncident(...(await by('farida', 14)), { status: 'raised', symptoms: ['dizzy'] });
  await markSeen(...(await by('sameer', 26)));
  await changeIncident(...(await by('anita', 38)), { status: 'responding' });
  await tickStep(...(await by('anita', 75)), 'reached_patient', true);
  await tickStep(...(await by('anita', 160)), 'reached_caregiver', true);
  await tickStep(...(await by('anita', 230)), 'called_ambulance', true);
  await tickStep(...(await by('anita', 410)), 'told_cardiologist', true);
  await changeIncident(...(await by('anita', 7800)), {
    status: 'closed',
    outcome: 'Felt dizzy on standing and fell. Taken to hospital by ambulance; head scan clear.',
  });
};
