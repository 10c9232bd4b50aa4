import { alertRoutes } from './alerts/routes';
import { appointmentRoutes } from './appointments/routes';
import { auditRoutes } from './audit/routes';
import { authRoutes } from './auth/routes';
import { chatRoutes, sendMessageRoute } from './chat/routes';
import { deviceRoutes } from './devices/routes';
import { ecgRoutes } from './ecg/routes';
import { escalationRoutes } from './escalations/routes';
import { historyRoutes } from './history/routes';
import type { Route } from './http/route';
import { incidentRoutes } from './incidents/routes';
import { orderRoutes } from './orders/routes';
import { patientRoutes } from './patients/routes';
import { peopleRoutes } from './people/routes';
import { planRoutes } from './plan/routes';
import { prescriptionRoutes } from './prescriptions/routes';
import { programmeRoutes } from './programme/routes';
import { rangeRoutes } from './ranges/routes';
import { readingRoutes } from './readings/routes';
import type { EventRoutes } from './realtime/client-events';
import { trainingRoutes } from './training/routes';
import { videoRoutes } from './video/routes';

export const apiRoutes: Route[] = [
  ...programmeRoutes,
  ...authRoutes,
  ...peopleRoutes,
  ...patientRoutes,
  ...deviceRoutes,
  ...readingRoutes,
  ...historyRoutes,
  ...rangeRoutes,
  ...ecgRoutes,
  ...alertRoutes,
  ...incidentRoutes,
  ...prescriptionRoutes,
  ...orderRoutes,
  ...planRoutes,
  ...escalationRoutes,
  ...trainingRoutes,
  ...appointmentRoutes,
  ...videoRoutes,
  ...chatRoutes,
  ...auditRoutes,
];

export const eventRoutes: EventRoutes = { 'chat:send': sendMessageRoute };
