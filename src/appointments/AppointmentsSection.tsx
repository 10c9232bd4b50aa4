import type { Patient } from '@dilasa/core/patients';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/session/store';
import { AllAppointments } from './AllAppointments';
import { BookingSheet } from './booking/BookingSheet';

/** A tab of the staff's patient page. */
export function AppointmentsSection({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const canBook = useUser().role === 'care_manager';
  const [isBooking, setBooking] = useState(false);
  const book = {
    icon: Plus,
    label: t('appointments.booking.book'),
    accessibilityLabel: t('appointments.booking.title'),
    onPress: () => setBooking(true),
  };

  return (
    <>
      <AllAppointments patientId={patient.id} link={canBook ? book : undefined} />
      {isBooking && <BookingSheet patientId={patient.id} onClose={() => setBooking(false)} />}
    </>
  );
}
