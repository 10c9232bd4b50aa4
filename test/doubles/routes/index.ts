import { alertRoutes } from './alerts';
import { appointmentRoutes } from './appointments';
import { auditRoutes } from './audit';
import { chatRoutes } from './chat';
import { historyRoutes } from './history';
import { incidentRoutes } from './incidents';
import { orderRoutes } from './orders';
import { patientRoutes } from './patients';
import { peopleRoutes } from './people';
import { planRoutes } from './plan';
import { readingRoutes } from './readings';
import { trainingRoutes } from './training';

export const routes = [
  ...peopleRoutes,
  ...patientRoutes,
  ...readingRoutes,
  ...historyRoutes,
  ...alertRoutes,
  ...incidentRoutes,
  ...orderRoutes,
  ...planRoutes,
  ...chatRoutes,
  ...auditRoutes,
  ...trainingRoutes,
  ...appointmentRoutes,
];
