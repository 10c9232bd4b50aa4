import { newNoteSchema, type Escalation } from '@dilasa/core/escalations';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ApiError } from '@/api/api-error';
import { Button, ErrorBanner, showToast } from '@/ui';
import { DiscardGuard, Field, TextField, useSchemaForm } from '@/ui/form';
import { useFollowUp } from './queries';

const blankNote = () => ({ id: randomUUID(), text: '' });

/** The care manager's note, which is either added or closes the escalation. */
export function NoteForm({ escalation }: { escalation: Escalation }) {
  const { t } = useTranslation();
  const followUp = useFollowUp(escalation);
  const [firstNote] = useState(blankNote);
  const form = useSchemaForm(newNoteSchema, firstNote);

  const buttonFor = (action: 'addNote' | 'close') => ({
    label: t(`escalations.notes.${action}`),
    busy: followUp.isPending && followUp.variables.action === action,
    onPress: form.handleSubmit((note) => {
      function onSuccess() {
        form.reset(blankNote());
        if (action === 'close') showToast(t('escalations.closed'));
      }
      function onError({ code }: ApiError) {
        // An earlier text was saved under this id and its response was lost, so this is a new note.
        if (code !== 'already_saved') return;
        form.setValue('id', randomUUID());
        followUp.mutate({ action, note: form.getValues() }, { onSuccess });
      }
      followUp.mutate({ action, note }, { onSuccess, onError });
    }),
  });

  return (
    <>
      <Field form={form} name="text">
        {(field) => (
          <TextField
            {...field}
            multiline
            label={t('escalations.notes.label')}
            hint={t('escalations.notes.hint')}
          />
        )}
      </Field>
      <ErrorBanner error={followUp.error} />
      <View className="flex-row flex-wrap gap-2">
        <Button variant="outline" className="grow" {...buttonFor('addNote')} />
        {escalation.status === 'open' && <Button className="grow" {...buttonFor('close')} />}
      </View>
      <DiscardGuard unsaved={form.formState.isDirty} />
    </>
  );
}
