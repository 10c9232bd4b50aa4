import type { z } from 'zod';
import { patientSchema } from '../patients';

/** What a responder tells the ambulance. Symptoms and coordinates are on the incident. */
export const emergencyCardSchema = patientSchema.pick({
  id: true,
  name: true,
  phone: true,
  dob: true,
  address: true,
  condition: true,
  allergies: true,
  latest: true,
  caregiver: true,
  cardiologist: true,
  careManager: true,
});
export type EmergencyCard = z.infer<typeof emergencyCardSchema>;
