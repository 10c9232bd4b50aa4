import { outcomeInput, type Incident } from '@dilasa/core/incidents';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner, Button, ChipGroup, ErrorBanner, Sheet } from '@/ui';
import { Field, TextField, useSchemaForm } from '@/ui/form';
import { useChangeIncident } from './queries';

const closingSchema = z.object({ outcome: outcomeInput });

const COMMON_OUTCOMES = ['ambulance', 'hospital', 'home', 'falseAlarm'] as const;

export function CloseSheet({ incident, onClose }: { incident: Incident; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(closingSchema, { outcome: '' });
  const change = useChangeIncident(incident.id);
  const close = form.handleSubmit(({ outcome }) => change.mutate({ status: 'closed', outcome }));
  const openings: string[] = COMMON_OUTCOMES.map((name) => t(`incidents.close.outcomes.${name}`));

  return (
    <Sheet
      title={t('incidents.close.title')}
      holdOpen={form.formState.isDirty}
      onClose={onClose}
      footer={
        incident.awaitsResponse ? (
          <Button
            variant="danger"
            label={t('incidents.confirm')}
            busy={change.isPending}
            onPress={() => change.mutate({ status: 'responding' })}
          />
        ) : (
          <Button label={t('incidents.close.confirm')} busy={change.isPending} onPress={close} />
        )
      }
    >
      {incident.awaitsResponse && (
        <Banner urgent tone="critical" icon={Siren} title={t('incidents.calledAgain')} />
      )}
      <Field form={form} name="outcome">
        {(field) => {
          // A quick choice is the outcome's first sentence, and keeps whatever was typed after it.
          const chosen = openings.find((opening) => field.value.startsWith(opening));
          const typed = field.value.slice(chosen?.length).trimStart();
          return (
            <>
              <ChipGroup
                label={t('incidents.close.quick')}
                options={openings.map((value) => ({ value, label: value.slice(0, -1) }))}
                value={chosen}
                onChange={(opening) => field.onChange(`${opening} ${typed}`)}
              />
              <TextField
                {...field}
                multiline
                label={t('incidents.close.outcome')}
                hint={t('incidents.close.hint')}
              />
            </>
          );
        }}
      </Field>
      <ErrorBanner error={change.error} />
    </Sheet>
  );
}
