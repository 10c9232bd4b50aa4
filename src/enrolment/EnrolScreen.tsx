import { riskLevels, type Enrolment } from '@dilasa/core/patients';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/format';
import { useEnrol } from '@/patients/queries';
import { useUser } from '@/session/store';
import { languageOptions } from '@/settings/language-names';
import { showToast } from '@/ui';
import { ChipField, Field, showFieldRefusals, useSchemaForm } from '@/ui/form';
import { CaregiverFields } from './CaregiverFields';
import { ConsentField } from './ConsentField';
import { FormPage } from './FormPage';
import { HealthFields } from './HealthFields';
import { enrolmentForm } from './patient-form';
import { PersonFields } from './PersonFields';
import { ReviewSheet } from './ReviewSheet';
import { TeamFields } from './TeamFields';

const BLANK = {
  name: '',
  phone: '',
  dob: '',
  address: '',
  condition: '',
  allergies: '',
  riskLevel: undefined,
  caregiver: { name: '', phone: '' },
  cardiologistId: '',
  coachId: '',
  consent: undefined,
};

export function EnrolScreen() {
  const { t } = useTranslation();
  const careManagerId = useUser().id;
  const form = useSchemaForm(enrolmentForm, { ...BLANK, language: useLanguage() });
  const [toConfirm, setToConfirm] = useState<Enrolment>();
  const enrol = useEnrol();
  const enrolledId = enrol.data?.id;

  // Leaving waits for a render, in which the form stops guarding what was typed.
  useEffect(() => {
    if (enrolledId) router.dismissTo(`/patients/${enrolledId}`);
  }, [enrolledId]);

  const confirm = (enrolment: Enrolment) =>
    enrol.mutate(enrolment, {
      onSuccess({ name }) {
        setToConfirm(undefined);
        showToast(t('enrolment.done', { name }));
      },
      onError(error) {
        if (showFieldRefusals(form, error)) setToConfirm(undefined);
      },
    });

  const review = form.handleSubmit((enrolment) => {
    enrol.reset();
    setToConfirm(enrolment);
  });

  return (
    <FormProvider {...form}>
      <FormPage
        title={t('enrolment.title')}
        submit={{ label: t('enrolment.review'), onPress: review }}
        saved={enrol.isSuccess}
        first={
          <>
            <PersonFields>
              <Field form={form} name="language">
                {(field) => (
                  <ChipField {...field} label={t('enrolment.language')} options={languageOptions} />
                )}
              </Field>
            </PersonFields>
            <HealthFields>
              <Field form={form} name="riskLevel">
                {(field) => (
                  <ChipField
                    {...field}
                    label={t('patients.fields.riskLevel')}
                    hint={t('enrolment.hints.riskLevel')}
                    options={riskLevels.map((value) => ({
                      value,
                      label: t(`enrolment.risk.${value}`),
                    }))}
                  />
                )}
              </Field>
            </HealthFields>
          </>
        }
        second={
          <>
            <CaregiverFields />
            <TeamFields roles={['cardiologist', 'coach']} />
            <ConsentField />
          </>
        }
      />
      {toConfirm && (
        <ReviewSheet
          profile={{ ...toConfirm, careManagerId }}
          message={t('enrolment.confirm.detail')}
          confirmLabel={t('enrolment.confirm.enrol')}
          save={enrol}
          onConfirm={() => confirm(toConfirm)}
          onClose={() => setToConfirm(undefined)}
        />
      )}
    </FormProvider>
  );
}
