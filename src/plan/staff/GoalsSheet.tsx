import { goalsSchema, MAX_GOALS, type Plan } from '@dilasa/core/plan';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, Sheet, Text, TextLink } from '@/ui';
import { Field, TextField, useSchemaForm } from '@/ui/form';
import { useSetGoals } from '../queries';

const PLACES = Array.from({ length: MAX_GOALS }, (_, place) => place);

export function GoalsSheet({ plan, onClose }: { plan: Plan; onClose: () => void }) {
  const { t } = useTranslation();
  const setGoals = useSetGoals(plan.patientId);
  const form = useSchemaForm(goalsSchema, { goals: PLACES.map((at) => plan.goals[at] ?? '') });
  const [shown, setShown] = useState(Math.max(plan.goals.length, 1));
  const save = form.handleSubmit(({ goals }) => setGoals.mutate(goals, { onSuccess: onClose }));

  return (
    <Sheet
      title={t('plan.goals.edit')}
      holdOpen={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={setGoals.error} />
          <Button label={t('common.save')} busy={setGoals.isPending} onPress={save} />
        </>
      }
    >
      <Text variant="detail">{t('plan.goals.hint')}</Text>
      {PLACES.slice(0, shown).map((place) => (
        <Field key={place} form={form} name={`goals.${place}`}>
          {(field) => <TextField {...field} label={t('plan.goals.one', { number: place + 1 })} />}
        </Field>
      ))}
      {shown < MAX_GOALS && (
        <TextLink icon={Plus} label={t('plan.goals.add')} onPress={() => setShown(shown + 1)} />
      )}
    </Sheet>
  );
}
