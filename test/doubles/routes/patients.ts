import { incidentsApi } from '@dilasa/core/incidents';
import { patientsApi, type Patient } from '@dilasa/core/patients';
import { intoMeasurements, judgeMeasurement, toMeasurement } from '@dilasa/core/readings';
import { onePage, route, type ServerState } from '../route';

function patientOf({ team: { patient, ...circle }, ranges, readings }: ServerState): Patient {
  const oldestFirst = intoMeasurements(readings).map((halves) =>
    toMeasurement(halves, judgeMeasurement(halves, ranges)),
  );
  return {
    ...patient,
    ...circle,
    dob: '1958-04-12',
    address: '14 Shanti Nagar, Jaipur',
    condition: 'Stent in November',
    allergies: '',
    riskLevel: 'moderate',
    status: 'active',
    enrolledAt: patient.createdAt,
    caregiverId: circle.caregiver.id,
    cardiologistId: circle.cardiologist.id,
    coachId: circle.coach.id,
    careManagerId: circle.careManager.id,
    ranges,
    latest: Object.fromEntries(oldestFirst.map((measurement) => [measurement.vital, measurement])),
  };
}

export const patientRoutes = [
  route(patientsApi.get, patientOf),

  route(incidentsApi.card, (server) => ({ ...patientOf(server), medicines: server.prescriptions })),

  route(patientsApi.list, (server) => {
    const open = server.alerts.filter(({ status }) => status === 'open');
    const summary = {
      ...patientOf(server),
      openAlerts: open.length,
      topAlert: open[0] ?? null,
      offScaleAlerts: [],
    };
    return { ...onePage([summary]), total: 1, withAlerts: Math.sign(open.length) };
  }),
];
