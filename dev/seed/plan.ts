import { searchDrugs } from '@dilasa/core/drugs';
import { PRESETS, type PlanItem } from '@dilasa/core/plan';
import { isActiveOn } from '@dilasa/core/prescriptions';
import { dayOf, daysBetween, eachDay, momentOn, shiftDay, weekOf } from '@dilasa/core/time';
import { only } from '@dilasa/server/db/rows';
import { setGoals } from '@dilasa/server/plan/goals';
import { addHabit } from '@dilasa/server/plan/habits';
import { loadDiary } from '@dilasa/server/plan/load';
import { ticks } from '@dilasa/server/plan/tables';
import { prescribe, stopPrescription } from '@dilasa/server/prescriptions/prescribe';
import type { Work } from '@dilasa/server/work';
import { presets } from '../../src/i18n/en/presets';
import { patientKeys, type PatientKey } from '../samples/people';
import { PLAN_DAYS, samplePlans } from '../samples/plans';
import { access, at, sampleUser, type Seed } from './seed';

const daysAgo = (work: Work, days: number, minute = 0) =>
  at(work, momentOn(shiftDay(dayOf(work.now), -days), 11, minute));

async function writePlan(work: Work, patient: PatientKey) {
  const { goals, medicines, habits } = samplePlans[patient];
  const doctor = await access(work, 'meera', patient);
  const coach = await access(work, 'kavita', patient);
  const { patientId } = doctor.circle;

  await setGoals(daysAgo(work, PLAN_DAYS), doctor, goals);
  for (const [minute, { search, stoppedDaysAgo, ...directions }] of medicines.entries()) {
    const prescription = { ...directions, patientId, drug: only(searchDrugs(search)).drug };
    const { id } = await prescribe(daysAgo(work, PLAN_DAYS, minute), doctor, prescription);
    if (stoppedDaysAgo) await stopPrescription(daysAgo(work, stoppedDaysAgo), doctor, id);
  }
  for (const { name, ...habit } of PRESETS.filter((preset) => habits.includes(preset.name))) {
    const words = { ...presets[name], preset: name };
    await addHabit(daysAgo(work, PLAN_DAYS), coach, { ...habit, ...words, patientId });
  }
}

/** Everything is ticked but the sample's misses. Weekly items are done on Sundays. */
async function tickPlan(work: Work, patient: PatientKey) {
  const { missedAll = [], missedExercise = [] } = samplePlans[patient];
  const today = dayOf(work.now);
  const firstDay = shiftDay(today, -PLAN_DAYS);
  const { items } = await loadDiary(work.db, (await sampleUser(work, patient)).id, firstDay);

  function wasDone(item: PlanItem, date: string) {
    const age = daysBetween(date, today);
    if (!isActiveOn(item, date) || missedAll.includes(age)) return false;
    if (date === today) return item === items[0];
    if (item.frequency === 'weekly') return date === weekOf(date).at(-1);
    return item.kind !== 'exercise' || !missedExercise.includes(age);
  }

  const done = eachDay(firstDay, today).flatMap((date) =>
    items.filter((item) => wasDone(item, date)).map(({ id }) => ({ planItemId: id, date })),
  );
  await work.db.insert(ticks).values(done.map((tick) => ({ ...tick, done: true })));
}

export const seedPlan: Seed = async (work) => {
  for (const patient of patientKeys) {
    await writePlan(work, patient);
    await tickPlan(work, patient);
  }
};
