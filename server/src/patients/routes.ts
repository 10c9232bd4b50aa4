import { patientsApi } from '@dilasa/core/patients';
import { roles } from '@dilasa/core/people';
import { acrossCircles, hasRole, inCircle, patientInPath, requireRole } from '../access/policy';
import { route } from '../http/route';
import { findCaregiver } from './care-team';
import { changePatient } from './change';
import { enrolPatient } from './enrol';
import { listPatients } from './list';
import { loadPatient } from './load';

export const patientRoutes = [
  route(patientsApi.list, acrossCircles(roles), ({ db }, { query, ...access }) =>
    listPatients(db, access, query),
  ),

  route(patientsApi.get, inCircle(roles, patientInPath), ({ db }, { circle }) =>
    loadPatient(db, circle.patientId),
  ),

  route(patientsApi.findCaregiver, hasRole(['care_manager']), async ({ db }, { body }) => ({
    name: (await findCaregiver(db, body.phone))?.name ?? null,
  })),

  route(patientsApi.enrol, hasRole(['care_manager']), (work, { actor, body }) =>
    enrolPatient(work, actor, body),
  ),

  route(
    patientsApi.change,
    inCircle(['cardiologist', 'care_manager'], patientInPath),
    (work, { actor, circle, body }) => {
      const { riskLevel = circle.riskLevel, ...profile } = body;
      if (riskLevel !== circle.riskLevel) requireRole(actor, ['cardiologist']);
      if (Object.keys(profile).length > 0) requireRole(actor, ['care_manager']);
      return changePatient(work, actor, circle.patientId, body);
    },
  ),
];
