import { vitals, type Vital } from '@dilasa/core/readings';
import { useTranslation } from 'react-i18next';
import { useVitalWording } from '@/readings/wording';
import { ChipGroup } from '@/ui';
import { chooseVital } from './use-chosen-vital';

export function VitalChips({ chosen }: { chosen: Vital }) {
  const { t } = useTranslation();
  const wording = useVitalWording();
  return (
    <ChipGroup
      scroll
      label={t('history.tab')}
      options={vitals.map((vital) => ({ value: vital, label: wording.shortName(vital) }))}
      value={chosen}
      onChange={chooseVital}
    />
  );
}
