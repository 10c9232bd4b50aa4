import { formatPhone } from '@dilasa/core/input';
import {
  enrolmentSchema,
  patientChangeSchema,
  type Patient,
  type PatientChange,
} from '@dilasa/core/patients';
import { useFormContext } from 'react-hook-form';
import { z } from 'zod';

/** Two blank fields mean that there is no caregiver; one blank field is a mistake. */
const caregiver = z
  .object({ name: z.string(), phone: z.string() })
  .transform((typed): z.input<typeof enrolmentSchema.shape.caregiver> =>
    `${typed.name}${typed.phone}`.trim() ? typed : null,
  )
  .pipe(enrolmentSchema.shape.caregiver);

export const enrolmentForm = enrolmentSchema.extend({ caregiver });

export const profileForm = patientChangeSchema
  .omit({ riskLevel: true, status: true })
  .required()
  .extend({ caregiver });
export type Profile = z.output<typeof profileForm>;

/** The form around a group of fields, which enrolment and editing share. */
export const usePatientForm = () =>
  useFormContext<z.input<typeof enrolmentForm> & z.input<typeof profileForm>>();

const profileOf = (patient: Patient): Profile => ({
  name: patient.name,
  phone: patient.phone,
  dob: patient.dob,
  address: patient.address,
  condition: patient.condition,
  allergies: patient.allergies,
  cardiologistId: patient.cardiologistId,
  coachId: patient.coachId,
  careManagerId: patient.careManagerId,
  caregiver: patient.caregiver && { name: patient.caregiver.name, phone: patient.caregiver.phone },
});

/** A patient as someone would have typed them in. */
export const typedProfileOf = (patient: Patient): z.input<typeof profileForm> => ({
  ...profileOf(patient),
  phone: formatPhone(patient.phone),
  caregiver: {
    name: patient.caregiver?.name ?? '',
    phone: formatPhone(patient.caregiver?.phone ?? ''),
  },
});

/** Only what was edited, so that saving undoes nothing that changed while the form was open. */
export function changeOf(patient: Patient, edited: Profile): PatientChange {
  const before: Record<string, unknown> = profileOf(patient);
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field]),
    ),
  );
}

const ACCESS_FIELDS = ['phone', 'caregiver', 'cardiologistId', 'coachId', 'careManagerId'] as const;

/** Whether a change alters who can open the patient's record. */
export const changesAccess = (change: PatientChange) =>
  ACCESS_FIELDS.some((field) => change[field] !== undefined);
