import { daySchema } from '@dilasa/core/api';
import { directionsSchema, drugName, foodNotes, type Drug } from '@dilasa/core/prescriptions';
import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { useToday } from '@/api/clock';
import { Button, ErrorBanner, Sheet, Text, TextLink } from '@/ui';
import {
  ChipField,
  DayField,
  Field,
  FieldError,
  showFieldRefusals,
  TextField,
  useSchemaForm,
} from '@/ui/form';
import { DosesField } from './DosesField';

const formSchema = directionsSchema.extend({ startsOn: daySchema.optional() });

interface DirectionsFormProps extends PropsWithChildren {
  title: string;
  drug: Drug;
  /** With a `startsOn`, the form asks for the first day too. */
  initial: z.input<typeof formSchema>;
  submitLabel: string;
  onSave: (directions: z.output<typeof formSchema>) => Promise<unknown>;
  onClose: () => void;
}

/** A sheet with a prescription's fields. Children stand above them. */
export function DirectionsForm(props: DirectionsFormProps) {
  const { title, drug, initial, submitLabel, onSave, onClose, children } = props;
  const { t } = useTranslation();
  const today = useToday();
  const form = useSchemaForm(formSchema, initial);
  const { errors, isDirty, isSubmitting } = form.formState;
  const [failure, setFailure] = useState<unknown>();
  const foods = foodNotes.map((value) => ({ value, label: t(`prescriptions.foods.${value}`) }));

  const save = form.handleSubmit((directions) =>
    onSave(directions).then(onClose, (error: unknown) => {
      setFailure(showFieldRefusals(form, error) ? undefined : error);
    }),
  );

  return (
    <Sheet
      title={title}
      holdOpen={isDirty}
      onClose={onClose}
      footer={
        <>
          {/* The field at fault may have scrolled out of view. */}
          <FieldError
            error={Object.keys(errors).length > 0 ? t('errors.call.invalid') : undefined}
          />
          <ErrorBanner error={failure} />
          <Button label={submitLabel} busy={isSubmitting} onPress={save} />
        </>
      }
    >
      <View>
        <Text variant="subheading">{drugName(drug)}</Text>
        {drug.knownAs && <Text tone="muted">{drug.knownAs}</Text>}
      </View>
      {children}
      <Field form={form} name="strength">
        {(field) => (
          <TextField
            {...field}
            label={t('prescriptions.strength')}
            hint={t('prescriptions.strengthHint')}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
        )}
      </Field>
      <Field form={form} name="doses">
        {(field) => <DosesField {...field} />}
      </Field>
      <Field form={form} name="food">
        {(field) => <ChipField {...field} label={t('prescriptions.food')} options={foods} />}
      </Field>
      {initial.startsOn && (
        <Field form={form} name="startsOn">
          {(field) => <DayField {...field} label={t('prescriptions.startsOn')} />}
        </Field>
      )}
      <Field form={form} name="endsOn">
        {(field) => (
          <>
            <DayField {...field} label={t('prescriptions.endsOn')} min={today} />
            {field.value && (
              <TextLink
                icon={X}
                label={t('prescriptions.noEnd')}
                onPress={() => field.onChange(null)}
              />
            )}
          </>
        )}
      </Field>
      <Field form={form} name="note">
        {(field) => <TextField {...field} label={t('prescriptions.note')} />}
      </Field>
    </Sheet>
  );
}
