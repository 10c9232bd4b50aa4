import { auditApi } from '@dilasa/core/audit';
import { onePage, route } from '../route';

export const auditRoutes = [
  route(auditApi.list, ({ team: { patient, caregiver, cardiologist, coach, careManager } }) =>
    onePage([
      {
        id: patient.id,
        at: patient.createdAt,
        actor: careManager,
        action: 'patient_enrolled',
        detail: {
          riskLevel: 'moderate',
          caregiverId: caregiver.id,
          cardiologistId: cardiologist.id,
          coachId: coach.id,
          careManagerId: careManager.id,
        },
        people: [caregiver, cardiologist, coach, careManager],
        alerts: [],
      },
    ]),
  ),
];
