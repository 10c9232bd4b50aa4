import type { Vital } from '@dilasa/core/readings';
import { router } from 'expo-router';

export const ADD_READING = '/add-reading';

export const openAddReading = (vital?: Vital) =>
  router.push(vital ? `${ADD_READING}/${vital}` : ADD_READING);

/** Back to the tab that Add Reading was opened from, or home after a reload. */
export const leaveAddReading = () =>
  router.canDismiss() ? router.dismissAll() : router.replace('/');
