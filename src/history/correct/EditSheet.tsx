import type { Point } from '@dilasa/core/history';
import { correctionOf, DEVICE_FOR, halvesOf } from '@dilasa/core/readings';
import { useTranslation } from 'react-i18next';
import { OffScaleHelp } from '@/readings/entry/OffScaleHelp';
import { useValuesForm } from '@/readings/entry/use-values-form';
import { ValueFields } from '@/readings/entry/ValueFields';
import { OffScaleResult } from '@/readings/result/OffScaleResult';
import { SavedResult } from '@/readings/result/SavedResult';
import { Button, ErrorBanner, Sheet, Text } from '@/ui';
import { FieldError } from '@/ui/form';
import { useEditReading } from '../queries';

/** A corrected value is answered like a new one, with advice and who was told. */
export function EditSheet({ point, onClose }: { point: Point; onClose: () => void }) {
  const { t } = useTranslation();
  const edit = useEditReading(point.id);
  const kind = DEVICE_FOR[point.vital];
  const { form, submit, offScale, report } = useValuesForm({
    kind,
    typed: Object.fromEntries(halvesOf(point).map(({ type, value }) => [type, String(value)])),
    takenAt: point.takenAt,
    onValid(values) {
      if (!edit.isPending) edit.mutate(correctionOf(values));
    },
  });

  if (report.data) return <OffScaleResult {...report.data} onDone={onClose} />;
  if (edit.data) {
    const { value, diastolic = null } = edit.variables;
    const edited = { ...point, value, diastolic, finding: edit.data.finding };
    return <SavedResult itemId={point.id} measurements={[edited]} onDone={onClose} />;
  }

  return (
    <Sheet
      title={t('history.edit.title')}
      holdOpen={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={edit.error} />
          {report.isError && <FieldError error={t('readings.entry.notStored')} />}
          {!offScale && <Button label={t('common.save')} busy={edit.isPending} onPress={submit} />}
        </>
      }
    >
      <ValueFields requiredOnly control={form.control} kind={kind} onSubmit={submit} />
      {offScale ? (
        <OffScaleHelp busy={report.isPending} onConfirm={() => report.mutate(offScale)} />
      ) : (
        <Text variant="detail">{t('history.edit.detail')}</Text>
      )}
    </Sheet>
  );
}
