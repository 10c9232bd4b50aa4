import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { Button, Screen, ScreenHeader, useWide, type ButtonProps } from '@/ui';
import { DiscardGuard, FieldError } from '@/ui/form';
import { usePatientForm } from './patient-form';

const FIELDS = [
  'name',
  'phone',
  'dob',
  'address',
  'condition',
  'allergies',
  'riskLevel',
  'caregiver',
  'cardiologistId',
  'coachId',
  'careManagerId',
  'consent',
] as const;

const MOST_NAMED = 3;

interface FormPageProps {
  title: string;
  eyebrow?: string;
  /** Side by side on a wide window, and one under the other on a phone. */
  first: ReactNode;
  second: ReactNode;
  submit: ButtonProps;
  /** Why the last save failed, when no field is to blame. */
  failure?: string;
  saved: boolean;
}

/** The page of a patient's form. Its button stays in view, and names the fields that are not. */
export function FormPage({ title, eyebrow, first, second, submit, failure, saved }: FormPageProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWide();
  const { errors, isDirty } = useFormState({ control: usePatientForm().control });
  const wrong = FIELDS.filter((name) => errors[name]).map((name) => t(`patients.fields.${name}`));
  const toCheck =
    wrong.length > MOST_NAMED
      ? t('enrolment.checkMany', { count: wrong.length })
      : t('enrolment.check', { fields: format.list(wrong) });
  const column = wide ? 'flex-1 gap-3' : 'gap-3';

  return (
    <Screen
      wide={wide}
      header={<ScreenHeader back eyebrow={eyebrow} title={title} />}
      footer={
        <View className={wide ? 'flex-row items-center gap-10' : 'gap-2'}>
          <View className={column}>
            <FieldError error={wrong.length > 0 ? toCheck : failure} />
          </View>
          <View className={column}>
            <Button {...submit} />
          </View>
        </View>
      }
    >
      <View className={wide ? 'flex-row gap-10' : 'gap-3'}>
        <View className={column}>{first}</View>
        <View className={column}>{second}</View>
      </View>
      <DiscardGuard unsaved={isDirty && !saved} />
    </Screen>
  );
}
