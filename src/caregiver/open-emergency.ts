import { router } from 'expo-router';

/** The screen works for nobody in particular too: it still has the ambulance and first aid. */
export const openEmergency = (patientId?: string) =>
  router.push({ pathname: '/emergency', params: patientId ? { patient: patientId } : {} });
