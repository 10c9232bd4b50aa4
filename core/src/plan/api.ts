import { idParams, idSchema, patientQuery, type Endpoints } from '../api';
import { habitSchema, newHabitSchema } from './habit';
import { goalsSchema, planItemSchema, planSchema, tickSchema } from './plan';

export const planApi = {
  get: {
    summary: "A patient's care plan, with the ticks of today and of the 14 days before it",
    method: 'GET',
    path: '/plan',
    query: patientQuery,
    response: planSchema,
  },
  setGoals: {
    summary: "Replace a plan's goals",
    method: 'PUT',
    path: '/plan/goals',
    body: goalsSchema.extend({ patientId: idSchema }),
    response: planSchema,
  },
  addHabit: {
    summary: 'Add a diet or exercise item, from today',
    method: 'POST',
    path: '/plan-items',
    body: newHabitSchema,
    response: planItemSchema,
  },
  changeHabit: {
    summary: 'Change a diet or exercise item. A new frequency stops it and answers with a new item',
    method: 'PUT',
    path: '/plan-items/:id',
    params: idParams,
    body: habitSchema,
    response: planItemSchema,
  },
  stopHabit: {
    summary: 'Stop a diet or exercise item now. Its ticks stay',
    method: 'POST',
    path: '/plan-items/:id/stop',
    params: idParams,
    response: planItemSchema,
  },
  tick: {
    summary: 'Set whether an item was done on a day, today or earlier',
    method: 'PATCH',
    path: '/plan-items/:id/adherence',
    params: idParams,
    body: tickSchema.omit({ planItemId: true }),
    response: tickSchema,
  },
} satisfies Endpoints;
