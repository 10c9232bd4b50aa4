import type { Enrolment } from '@dilasa/core/patients';
import { patientsApi } from '@dilasa/core/patients';
import type { Contact, StaffRole } from '@dilasa/core/people';
import { openSession } from '@dilasa/server/auth/sessions';
import { addStaff } from '@dilasa/server/people/staff';
import type { RunningServer } from '@dilasa/server/server';
import { withoutTransaction } from '@dilasa/server/work';
import { clientOf } from './client';

type Server = Pick<RunningServer, 'url' | 'services'>;

const STAFF_NAMES = {
  cardiologist: 'Dr. Meera Iyer',
  coach: 'Kavita Menon',
  care_manager: 'Anita Rao',
};

let phonesUsed = 0;
export const unusedPhone = () => `+9190${String(++phonesUsed).padStart(8, '0')}`;

/** A person with a token, and `call`, `send` and `connect` to act as them. */
export async function signedIn({ url, services }: Server, { id, name, phone, role }: Contact) {
  const token = await openSession(withoutTransaction(services), phone);
  return { id, name, phone, role, token, ...clientOf(url, token) };
}

export type Actor = Awaited<ReturnType<typeof signedIn>>;

export async function createStaff(server: Server, role: StaffRole, name = STAFF_NAMES[role]) {
  const staff = { name, role, phone: unusedPhone() };
  return signedIn(server, await addStaff(withoutTransaction(server.services), null, staff));
}

/** Enrols a patient, with a caregiver unless `caregiver: null`, under these staff. */
export async function enrol(
  server: Server,
  { careManager, cardiologist, coach }: Record<'careManager' | 'cardiologist' | 'coach', Actor>,
  profile: Partial<Enrolment> = {},
) {
  const enrolled = await careManager.call(patientsApi.enrol, {
    body: { ...enrolmentUnder({ cardiologist, coach }), ...profile },
  });
  return {
    patient: await signedIn(server, { ...enrolled, role: 'patient' }),
    caregiver: enrolled.caregiver && (await signedIn(server, enrolled.caregiver)),
  };
}

export const enrolmentUnder = ({
  cardiologist,
  coach,
}: Record<'cardiologist' | 'coach', Actor>) => ({
  name: 'Ramesh Sharma',
  phone: unusedPhone(),
  dob: '1958-04-12',
  address: '14 Shanti Nagar, Jaipur',
  condition: 'Stent in November',
  riskLevel: 'moderate' as const,
  consent: true as const,
  caregiver: { name: 'Priya Sharma', phone: unusedPhone() },
  cardiologistId: cardiologist.id,
  coachId: coach.id,
});

/** A new patient with all four people around them, each signed in. */
export async function createCareTeam(server: Server, profile: Partial<Enrolment> = {}) {
  const staff = {
    cardiologist: await createStaff(server, 'cardiologist'),
    coach: await createStaff(server, 'coach'),
    careManager: await createStaff(server, 'care_manager'),
  };
  return { ...staff, ...(await enrol(server, staff, profile)) };
}

export type CareTeam = Awaited<ReturnType<typeof createCareTeam>>;
