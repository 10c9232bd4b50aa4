import {
  amountText,
  doseAmounts,
  dosePattern,
  doseTimes,
  NO_DOSES,
  type Doses,
} from '@dilasa/core/prescriptions';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup, Text } from '@/ui';
import { FieldFrame } from '@/ui/form';

const AMOUNTS = doseAmounts.map((value) => ({ value, label: amountText(value) }));
const SCHEDULES = ['everyDay', 'asNeeded'] as const;

interface DosesFieldProps {
  value: Doses | null;
  onChange: (doses: Doses | null) => void;
  error?: string;
}

/** An amount for each time of day, or "as needed". */
export function DosesField({ value: doses, onChange, error }: DosesFieldProps) {
  const { t } = useTranslation();
  const label = t('prescriptions.schedule');

  function hint() {
    if (!doses) return t('prescriptions.asNeededHint');
    const count = doseTimes.filter((time) => doses[time] > 0).length;
    return t('prescriptions.tasks', { count, pattern: dosePattern(doses) });
  }

  return (
    <FieldFrame label={label} hint={hint()} error={error}>
      <ChipGroup
        label={label}
        options={SCHEDULES.map((value) => ({ value, label: t(`prescriptions.${value}`) }))}
        value={doses ? 'everyDay' : 'asNeeded'}
        onChange={(schedule) => onChange(schedule === 'everyDay' ? (doses ?? NO_DOSES) : null)}
      />
      {doses &&
        doseTimes.map((time) => (
          <View key={time} className="flex-row flex-wrap items-center justify-between gap-1">
            <Text className="min-w-24">{t(`prescriptions.times.${time}`)}</Text>
            <ChipGroup
              label={t(`prescriptions.times.${time}`)}
              options={AMOUNTS}
              value={doses[time]}
              onChange={(amount) => onChange({ ...doses, [time]: amount })}
            />
          </View>
        ))}
    </FieldFrame>
  );
}
