import { profileChangeSchema } from '@dilasa/core/people';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { changeProfile } from '@/session/actions';
import { Button, ErrorBanner, Sheet, showToast } from '@/ui';
import { Field, TextField, useSchemaForm } from '@/ui/form';

export function NameSheet({ name, onClose }: { name: string; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(profileChangeSchema, { name });
  const change = useMutation({
    mutationFn: changeProfile,
    onSuccess() {
      showToast(t('settings.name.saved'));
      onClose();
    },
  });
  const save = form.handleSubmit((profile) => change.mutate(profile));

  return (
    <Sheet
      title={t('settings.name.edit')}
      holdOpen={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={change.isPending} onPress={save} />}
    >
      <Field form={form} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('settings.name.label')}
            hint={t('settings.name.hint')}
            autoFocus
            autoCapitalize="words"
            autoComplete="name"
            enterKeyHint="done"
            onSubmitEditing={() => void save()}
          />
        )}
      </Field>
      <ErrorBanner error={change.error} />
    </Sheet>
  );
}
