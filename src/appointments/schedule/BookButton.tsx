import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PatientPicker } from '@/patients/PatientPicker';
import { IconButton, Sheet } from '@/ui';
import { BookingSheet, type BookingSheetProps } from '../booking/BookingSheet';

/** Asks for the patient, and then for the rest. */
export function BookButton({ onBooked }: Pick<BookingSheetProps, 'onBooked'>) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<{ patientId?: string }>();
  const close = () => setDraft(undefined);
  return (
    <>
      <IconButton
        variant="ink"
        icon={Plus}
        label={t('appointments.booking.title')}
        onPress={() => setDraft({})}
      />
      {draft?.patientId ? (
        <BookingSheet patientId={draft.patientId} onBooked={onBooked} onClose={close} />
      ) : (
        <Sheet
          tall
          visible={draft !== undefined}
          title={t('appointments.booking.who')}
          onClose={close}
        >
          <PatientPicker onPick={({ id }) => setDraft({ patientId: id })} />
        </Sheet>
      )}
    </>
  );
}
