import { planApi, type PlanItem } from '@dilasa/core/plan';
import { prescriptionsApi } from '@dilasa/core/prescriptions';
import { DAY, shiftDay } from '@dilasa/core/time';
import { checkAdherence } from '@dilasa/server/adherence/check';
import type { CareTeam } from './people';
import type { TestServer } from './server';

export const aspirinFor = ({ patient }: CareTeam) => ({
  patientId: patient.id,
  drug: { name: 'aspirin', rxcui: '1191' },
  strength: '75 mg',
  doses: { morning: 1, afternoon: 0, night: 0 } as const,
});

export const walkFor = ({ patient }: CareTeam) => ({
  patientId: patient.id,
  kind: 'exercise' as const,
  text: 'Walk for 20 minutes',
  frequency: 'daily' as const,
});

/** Aspirin 75 mg each morning, unless `changes` say otherwise. */
export const prescribe = (team: CareTeam, changes = {}) =>
  team.cardiologist.call(prescriptionsApi.add, { body: { ...aspirinFor(team), ...changes } });

/** A daily walk, unless `changes` say otherwise. */
export const addHabit = (team: CareTeam, changes = {}) =>
  team.coach.call(planApi.addHabit, { body: { ...walkFor(team), ...changes } });

/** Moves the clock on by whole days at once, as downtime would, and runs the three-day rule. */
export async function passDays(server: TestServer, days: number) {
  await server.pass(days * DAY);
  await checkAdherence(server.services);
}

export const planOf = ({ patient }: CareTeam) => patient.call(planApi.get);

/** Ticks an item on these days, where 0 is its first. */
export async function tickDays({ patient }: CareTeam, item: PlanItem, days: number[], done = true) {
  for (const day of days) {
    const body = { date: shiftDay(item.startsOn, day), done };
    await patient.call(planApi.tick, { params: { id: item.id }, body });
  }
}
