import { dayOf, momentOn, shiftDay } from '@dilasa/core/time';
import { enrolPatient } from '@dilasa/server/patients/enrol';
import { addStaff } from '@dilasa/server/people/staff';
import { HISTORY_DAYS } from '../samples/history';
import { sampleCaregivers, samplePatients, sampleStaff } from '../samples/people';
import { at, sampleUser, type Seed } from './seed';

export const seedPeople: Seed = async (work) => {
  const daysAgo = (days: number) => shiftDay(dayOf(work.now), -days);
  const thatMorning = (days: number) => at(work, momentOn(daysAgo(days), 11));

  for (const staff of Object.values(sampleStaff)) await addStaff(thatMorning(365), null, staff);
  const cardiologist = await sampleUser(work, 'meera');
  const coach = await sampleUser(work, 'kavita');

  for (const [index, patient] of Object.values(samplePatients).entries()) {
    const { age, caregiver, careManager = 'anita', language = 'en', ...profile } = patient;
    await enrolPatient(thatMorning(HISTORY_DAYS + 2 * index), await sampleUser(work, careManager), {
      ...profile,
      language,
      dob: daysAgo(age * 366 + 23 * index),
      caregiver: caregiver && sampleCaregivers[caregiver],
      cardiologistId: cardiologist.id,
      coachId: coach.id,
      consent: true,
    });
  }
};
