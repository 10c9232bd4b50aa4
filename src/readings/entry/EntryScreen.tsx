import { DEVICE_FOR, type Vital } from '@dilasa/core/readings';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { getAdapters } from '@/platform/adapters';
import { Banner, Button, Screen, ScreenHeader } from '@/ui';
import { DiscardGuard, FieldError } from '@/ui/form';
import { Pairing } from '../devices/Pairing';
import { OffScaleResult } from '../result/OffScaleResult';
import { SittingResult } from '../result/SittingResult';
import { leaveAddReading } from '../routes';
import { useVitalWording } from '../wording';
import { MeterLetters } from './MeterLetters';
import { OffScaleHelp } from './OffScaleHelp';
import { TakenAt } from './TakenAt';
import { useEntry } from './use-entry';
import { ValueFields } from './ValueFields';

export function EntryScreen({ vital }: { vital: Vital }) {
  const { t } = useTranslation();
  const wording = useVitalWording();
  const { deviceBridge } = getAdapters();
  const kind = DEVICE_FOR[vital];
  const { form, takenAt, setTakenAt, submit, save, offScale, report } = useEntry(kind);

  function enterLetters(letters: string) {
    form.setValue('glucose', letters);
    submit();
  }

  return (
    <Screen
      header={<ScreenHeader back eyebrow={t('readings.add')} title={wording.name(vital)} />}
      footer={
        <>
          {(save.isError || report.isError) && <FieldError error={t('readings.entry.notStored')} />}
          {!offScale && <Button label={t('common.save')} busy={save.isPending} onPress={submit} />}
        </>
      }
    >
      <ValueFields control={form.control} kind={kind} onSubmit={submit} />
      {offScale && (
        <OffScaleHelp busy={report.isPending} onConfirm={() => report.mutate(offScale)} />
      )}
      {kind === 'glucometer' && <MeterLetters onPick={enterLetters} />}
      <TakenAt value={takenAt} onChange={setTakenAt} />
      {deviceBridge && <Pairing bridge={deviceBridge} kind={kind} />}
      <Banner
        tone="accent"
        icon={Lightbulb}
        title={t('readings.entry.tipTitle')}
        message={t(`readings.entry.tips.${vital}`)}
      />
      <DiscardGuard unsaved={form.formState.isDirty && !save.data && !report.data} />
      {save.data && <SittingResult item={save.data} onDone={leaveAddReading} />}
      {report.data && <OffScaleResult {...report.data} onDone={leaveAddReading} />}
    </Screen>
  );
}
