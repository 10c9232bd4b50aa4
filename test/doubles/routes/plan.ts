import { escalationsApi } from '@dilasa/core/escalations';
import { planApi, takesTickOn } from '@dilasa/core/plan';
import { prescriptionsApi } from '@dilasa/core/prescriptions';
import { onePage, Refused, route } from '../route';

export const planRoutes = [
  route(planApi.get, ({ team: { patient }, diary }) => ({
    id: patient.id,
    patientId: patient.id,
    riskLevel: 'moderate',
    goals: [],
    updatedAt: null,
    ...diary,
  })),

  route(planApi.tick, ({ diary }, { params, body }) => {
    const item = diary.items.find(({ id }) => id === params.id);
    if (!takesTickOn(item, body.date)) throw new Refused('invalid', { date: 'not_on_plan' });
    diary.ticks.push({ ...body, planItemId: item.id });
    return diary.ticks.at(-1);
  }),

  route(prescriptionsApi.list, ({ prescriptions }) => onePage(prescriptions)),

  route(escalationsApi.list, () => ({ ...onePage([]), openCount: 0 })),
];
