import {
  appointmentKinds,
  bookingSchema,
  firstDayToOffer,
  USUAL,
  type AppointmentKind,
  type Booking,
} from '@dilasa/core/appointments';
import { dayOf } from '@dilasa/core/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '@/api/api-error';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { useProblemText } from '@/i18n/problems';
import { usePatient } from '@/patients/patient-query';
import { Button, ErrorBanner, Sheet, Text } from '@/ui';
import { ChipField, Field, FieldError, TextField, useSchemaForm } from '@/ui/form';
import { APPOINTMENT_ICONS } from '../icons';
import { SlotPicker } from './SlotPicker';

const LENGTHS = [15, 30, 45, 60];
const formSchema = bookingSchema.required();

interface BookingFormProps {
  purpose: 'booking' | 'move';
  /** `startAt` is empty until a time is chosen. */
  initial: Required<Booking>;
  asksKind?: boolean;
  saving: { isPending: boolean; error: ApiError | null; reset: () => void };
  onSave: (booking: Booking) => void;
  onClose: () => void;
}

/** The sheet that both books and moves an appointment. */
export function BookingForm({
  purpose,
  initial,
  asksKind,
  saving,
  onSave,
  onClose,
}: BookingFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const problem = useProblemText()(saving.error?.fields.startAt);
  const form = useSchemaForm(formSchema, initial);
  const [kind, durationMin, startAt] = useWatch({
    control: form.control,
    name: ['kind', 'durationMin', 'startAt'],
  });
  const [day, setDay] = useState(startAt ? dayOf(startAt) : firstDayToOffer(now));
  const { id, patientId } = initial;
  const { data: patient } = usePatient(patientId);
  const when = startAt && format.dayTime(startAt, now);

  function chooseTime(time: string) {
    saving.reset();
    form.setValue('startAt', time, { shouldDirty: true });
  }

  /** The chosen time may not be free for another length or host, so it is chosen again. */
  function chooseLength(minutes: number) {
    form.setValue('durationMin', minutes);
    chooseTime('');
  }

  function chooseKind(chosen: AppointmentKind) {
    form.setValue('kind', chosen);
    chooseLength(USUAL[chosen].minutes);
  }

  return (
    <Sheet
      above={<Text variant="eyebrow">{patient?.name}</Text>}
      title={
        asksKind || purpose === 'move'
          ? t(`appointments.${purpose}.title`)
          : t(`appointments.kind.${kind}`)
      }
      holdOpen={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {problem ? <FieldError error={problem} /> : <ErrorBanner error={saving.error} />}
          <Button
            label={
              when
                ? t(`appointments.${purpose}.confirm`, { when })
                : t('appointments.booking.pickFirst')
            }
            disabled={!when}
            busy={saving.isPending}
            onPress={form.handleSubmit((booking) => onSave(booking))}
          />
        </>
      }
    >
      {asksKind && (
        <ChipField
          label={t('appointments.booking.kind')}
          options={appointmentKinds.map((value) => ({
            value,
            label: t(`appointments.kind.${value}`),
            icon: APPOINTMENT_ICONS[value],
          }))}
          value={kind}
          onChange={chooseKind}
        />
      )}
      <ChipField
        label={t('appointments.booking.length')}
        options={LENGTHS.map((value) => ({ value, label: format.number(value) }))}
        value={durationMin}
        onChange={chooseLength}
      />
      <SlotPicker
        search={{ patientId, kind, durationMin, exceptId: id }}
        day={day}
        onDayChange={setDay}
        value={startAt}
        onChange={chooseTime}
      />
      <Field form={form} name="note">
        {(field) => (
          <TextField
            {...field}
            multiline
            label={t('appointments.booking.note')}
            hint={t('appointments.booking.noteHint')}
          />
        )}
      </Field>
    </Sheet>
  );
}
