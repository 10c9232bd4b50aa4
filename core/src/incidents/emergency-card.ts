import { z } from 'zod';
import { patientSchema } from '../patients';
import { prescriptionSchema } from '../prescriptions';

/** What a responder tells the ambulance. Symptoms and coordinates are on the incident. */
export const emergencyCardSchema = patientSchema
  .pick({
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
  })
  .extend({
    /** What the patient takes today. */
    medicines: z.array(
      prescriptionSchema.pick({ id: true, drug: true, strength: true, doses: true }),
    ),
  });
export type EmergencyCard = z.infer<typeof emergencyCardSchema>;
