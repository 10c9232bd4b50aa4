// Everyone here is invented. The dev server never sends an SMS, so no real number is reached.
import type { RiskLevel } from '@dilasa/core/patients';
import type { Language, Role, StaffRole } from '@dilasa/core/people';

export interface SamplePerson {
  name: string;
  phone: string;
}

export interface SamplePatient extends SamplePerson {
  age: number;
  address: string;
  condition: string;
  allergies?: string;
  riskLevel: RiskLevel;
  language?: Language;
  caregiver?: CaregiverKey;
  /** Anita, unless named. */
  careManager?: StaffKey;
}

export const sampleStaff = {
  meera: { name: 'Dr. Meera Iyer', phone: '+919000000001', role: 'cardiologist' },
  kavita: { name: 'Kavita Menon', phone: '+919000000002', role: 'coach' },
  anita: { name: 'Anita Rao', phone: '+919000000003', role: 'care_manager' },
  imran: { name: 'Imran Qureshi', phone: '+919000000004', role: 'care_manager' },
} satisfies Record<string, SamplePerson & { role: StaffRole }>;

export const sampleCaregivers = {
  priya: { name: 'Priya Sharma', phone: '+919000000201' },
  sameer: { name: 'Sameer Sheikh', phone: '+919000000202' },
  annie: { name: 'Annie Mathew', phone: '+919000000203' },
  harjit: { name: 'Harjit Singh', phone: '+919000000204' },
  arjun: { name: 'Arjun Nair', phone: '+919000000205' },
  pooja: { name: 'पूजा यादव', phone: '+919000000206' },
} satisfies Record<string, SamplePerson>;

const patients = {
  ramesh: {
    name: 'Ramesh Sharma',
    phone: '+919000000101',
    age: 68,
    address: '14 Shanti Nagar, Jaipur 302006',
    condition: 'Heart attack, one stent. Type 2 diabetes',
    allergies: 'Penicillin',
    riskLevel: 'moderate',
    caregiver: 'priya',
  },
  farida: {
    name: 'Farida Sheikh',
    phone: '+919000000102',
    age: 74,
    address: '22 Ramganj Bazaar, Jaipur 302003',
    condition: 'Atrial fibrillation, on a blood thinner',
    riskLevel: 'high',
    caregiver: 'sameer',
  },
  joseph: {
    name: 'Joseph Mathew',
    phone: '+919000000103',
    age: 71,
    address: 'B-7 Bani Park, Jaipur 302016',
    condition: 'Heart failure, ejection fraction 35%',
    allergies: 'Sulfa drugs',
    riskLevel: 'high',
    caregiver: 'annie',
  },
  gurpreet: {
    name: 'Gurpreet Kaur',
    phone: '+919000000104',
    age: 63,
    address: '118 Raja Park, Jaipur 302004',
    condition: 'Bypass surgery. High blood pressure',
    riskLevel: 'moderate',
    caregiver: 'harjit',
  },
  anil: {
    name: 'Anil Deshmukh',
    phone: '+919000000105',
    age: 55,
    address: 'Flat 402, Amrapali Circle, Vaishali Nagar, Jaipur 302021',
    condition: 'Angioplasty, two stents',
    riskLevel: 'low',
  },
  lakshmi: {
    name: 'Lakshmi Nair',
    phone: '+919000000106',
    age: 66,
    address: '9 Sector 3, Malviya Nagar, Jaipur 302017',
    condition: 'Mitral valve repair',
    riskLevel: 'low',
    caregiver: 'arjun',
  },
  gopal: {
    name: 'Gopalakrishnan Nair',
    phone: '+919000000107',
    age: 72,
    address: '9 Sector 3, Malviya Nagar, Jaipur 302017',
    condition: 'Stable angina. Type 2 diabetes',
    riskLevel: 'moderate',
    caregiver: 'arjun',
  },
  subir: {
    name: 'Subir Ghosh',
    phone: '+919000000108',
    age: 59,
    address: '31 Ashok Marg, C-Scheme, Jaipur 302001',
    condition: 'Heart attack, treated with medicines',
    riskLevel: 'moderate',
  },
  kamla: {
    name: 'कमला देवी',
    phone: '+919000000109',
    age: 70,
    address: '56 गणेश कॉलोनी, सांगानेर, जयपुर 302029',
    condition: 'Heart attack, one stent. Type 2 diabetes',
    riskLevel: 'moderate',
    language: 'hi',
    caregiver: 'pooja',
  },
  bhavesh: {
    name: 'Bhavesh Patel',
    phone: '+919000000110',
    age: 48,
    address: '77 Shipra Path, Mansarovar, Jaipur 302020',
    condition: 'Angioplasty, one stent. Giving up tobacco',
    riskLevel: 'low',
  },
  tenzin: {
    name: 'Tenzin Dolma',
    phone: '+919000000111',
    age: 61,
    address: '5 Jacob Road, Civil Lines, Jaipur 302006',
    condition: 'Pacemaker',
    riskLevel: 'low',
    careManager: 'imran',
  },
  venkat: {
    name: 'Venkat Reddy',
    phone: '+919000000112',
    age: 65,
    address: '203 Mahal Road, Jagatpura, Jaipur 302017',
    condition: 'Bypass surgery. Type 2 diabetes',
    allergies: 'Iodine contrast',
    riskLevel: 'high',
    careManager: 'imran',
  },
} satisfies Record<string, SamplePatient>;

export type StaffKey = keyof typeof sampleStaff;
export type CaregiverKey = keyof typeof sampleCaregivers;
export type PatientKey = keyof typeof patients;
export type SampleKey = StaffKey | CaregiverKey | PatientKey;

export const samplePatients: Record<PatientKey, SamplePatient> = patients;
export const patientKeys = Object.keys(patients) as PatientKey[];

export const samplePeople: Record<SampleKey, SamplePerson> = {
  ...sampleStaff,
  ...sampleCaregivers,
  ...samplePatients,
};

export interface SampleAccount extends SamplePerson {
  key: string;
  role: Role;
}

const accountsOf = <P extends SamplePerson>(people: Record<string, P>, roleOf: (p: P) => Role) =>
  Object.entries(people).map(([key, person]) => ({ ...person, key, role: roleOf(person) }));

export const sampleAccounts: SampleAccount[] = [
  ...accountsOf(samplePatients, () => 'patient'),
  ...accountsOf(sampleCaregivers, () => 'caregiver'),
  ...accountsOf(sampleStaff, ({ role }) => role),
];
