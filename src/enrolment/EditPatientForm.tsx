import type { Patient } from '@dilasa/core/patients';
import { staffRoles } from '@dilasa/core/people';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/i18n/problems';
import { useChangePatient } from '@/patients/queries';
import { Banner, goBack, showToast } from '@/ui';
import { showFieldRefusals, useSchemaForm } from '@/ui/form';
import { CaregiverFields } from './CaregiverFields';
import { FormPage } from './FormPage';
import { HealthFields } from './HealthFields';
import { changeOf, changesAccess, profileForm, typedProfileOf, type Profile } from './patient-form';
import { PersonFields } from './PersonFields';
import { ReviewSheet } from './ReviewSheet';
import { TeamFields } from './TeamFields';

export function EditPatientForm({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [original] = useState(patient);
  const form = useSchemaForm(profileForm, typedProfileOf(original));
  const [toConfirm, setToConfirm] = useState<Profile>();
  const change = useChangePatient(patient.id);
  const saved = change.data;

  // Leaving waits for a render, in which the form stops guarding what was typed.
  useEffect(() => {
    if (!saved) return;
    if (saved.careManagerId === original.careManagerId) goBack();
    else router.dismissTo('/patients');
  }, [saved, original]);

  const save = (profile: Profile) =>
    change.mutate(changeOf(original, profile), {
      onSuccess: () => showToast(t('enrolment.saved')),
      onError(error) {
        if (showFieldRefusals(form, error)) change.reset();
        setToConfirm(undefined);
      },
    });

  const submit = form.handleSubmit((profile) =>
    changesAccess(changeOf(original, profile)) ? setToConfirm(profile) : save(profile),
  );

  return (
    <FormProvider {...form}>
      <FormPage
        eyebrow={t('patients.edit')}
        title={patient.name}
        submit={{ label: t('common.save'), busy: change.isPending, onPress: submit }}
        failure={change.error ? errorText(change.error) : undefined}
        saved={change.isSuccess}
        first={
          <>
            <PersonFields />
            <HealthFields />
          </>
        }
        second={
          <>
            <CaregiverFields />
            <TeamFields roles={staffRoles} />
          </>
        }
      />
      {toConfirm && !saved && (
        <ReviewSheet
          profile={toConfirm}
          linkedPhone={original.caregiver?.phone}
          message={t('enrolment.confirm.changeDetail')}
          confirmLabel={t('enrolment.confirm.save')}
          save={change}
          onConfirm={() => save(toConfirm)}
          onClose={() => setToConfirm(undefined)}
        >
          {toConfirm.careManagerId !== original.careManagerId && (
            <Banner tone="warning" icon={LogOut} title={t('enrolment.confirm.handOver')} />
          )}
        </ReviewSheet>
      )}
    </FormProvider>
  );
}
