import { appointmentsApi } from '@dilasa/core/appointments';
import { onePage, route } from '../route';

export const appointmentRoutes = [
  route(appointmentsApi.list, () => onePage([])),

  route(appointmentsApi.counts, () => ({ byDay: {}, toFollowUp: 0 })),
];
