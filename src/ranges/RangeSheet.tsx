import type { Patient } from '@dilasa/core/patients';
import { asTyped, bounds, typedRangesSchema, type RangeChange } from '@dilasa/core/ranges';
import { DEFAULT_RANGES, hasTarget, typesOf, type Vital } from '@dilasa/core/readings';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVitalWording } from '@/readings/wording';
import { Button, ConfirmSheet, ErrorBanner, Grid, Sheet, showToast, Text, TextLink } from '@/ui';
import { useSchemaForm } from '@/ui/form';
import { BoundField } from './BoundField';
import { useChangeRanges } from './queries';

interface RangeSheetProps {
  patient: Patient;
  vital: Vital;
  onClose: () => void;
}

export function RangeSheet({ patient: { id, ranges }, vital, onClose }: RangeSheetProps) {
  const { t } = useTranslation();
  const wording = useVitalWording();
  const change = useChangeRanges(id);
  const form = useSchemaForm(typedRangesSchema, asTyped(vital, ranges));
  const [isResetting, setResetting] = useState(false);

  const types = typesOf(vital);
  const usual = wording.targetWithUnit(vital, DEFAULT_RANGES);
  const reset = hasTarget(vital, DEFAULT_RANGES) ? 'reset' : 'remove';

  const send = (body: RangeChange) =>
    change.mutate(body, {
      onSuccess() {
        onClose();
        showToast(t('ranges.saved'));
      },
    });
  const save = form.handleSubmit(send);

  if (isResetting) {
    return (
      <ConfirmSheet
        title={t(`ranges.${reset}.title`)}
        message={t(`ranges.${reset}.detail`, { vital: wording.name(vital), target: usual })}
        confirmLabel={t(`ranges.${reset}.action`)}
        busy={change.isPending}
        error={change.error}
        onConfirm={() => send(Object.fromEntries(types.map((type) => [type, null])))}
        onClose={() => setResetting(false)}
      />
    );
  }

  return (
    <Sheet
      title={t('ranges.edit', { vital: wording.name(vital) })}
      holdOpen={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={change.error} />
          <Button label={t('common.save')} busy={change.isPending} onPress={save} />
        </>
      }
    >
      {types.map((type) => (
        <Grid key={type}>
          {bounds.map((bound) => (
            <BoundField
              key={bound}
              control={form.control}
              type={type}
              bound={bound}
              onSubmit={save}
            />
          ))}
        </Grid>
      ))}
      <Text variant="detail">{t(vital === 'steps' ? 'ranges.stepsHint' : 'ranges.hint')}</Text>
      {wording.targetWithUnit(vital, ranges) !== usual && (
        <TextLink
          icon={RotateCcw}
          label={t(`ranges.${reset}.action`)}
          className="-my-2 self-start"
          onPress={() => setResetting(true)}
        />
      )}
    </Sheet>
  );
}
