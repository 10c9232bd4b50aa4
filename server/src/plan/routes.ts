import { roles } from '@dilasa/core/people';
import { planApi } from '@dilasa/core/plan';
import { inCircle, ownerOf } from '../access/policy';
import { route } from '../http/route';
import { setGoals } from './goals';
import { addHabit, changeHabit, stopHabit } from './habits';
import { loadPlan } from './load';
import { planItems } from './tables';
import { saveTick } from './tick';

const itsCoach = inCircle(['coach'], ownerOf(planItems));
const itsPatient = inCircle(['patient'], ownerOf(planItems));

export const planRoutes = [
  route(planApi.get, inCircle(roles), (work, { circle }) => loadPlan(work, circle)),

  route(planApi.setGoals, inCircle(['cardiologist']), (work, { body, ...access }) =>
    setGoals(work, access, body.goals),
  ),

  route(planApi.addHabit, inCircle(['coach']), (work, { body, ...access }) =>
    addHabit(work, access, body),
  ),

  route(planApi.changeHabit, itsCoach, (work, { params, body, ...access }) =>
    changeHabit(work, access, params.id, body),
  ),

  route(planApi.stopHabit, itsCoach, (work, { params, ...access }) =>
    stopHabit(work, access, params.id),
  ),

  route(planApi.tick, itsPatient, (work, { circle, params, body }) =>
    saveTick(work, circle, { ...body, planItemId: params.id }),
  ),
];
