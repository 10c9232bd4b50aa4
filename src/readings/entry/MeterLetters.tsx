import { directions } from '@dilasa/core/readings';
import { useTranslation } from 'react-i18next';
import { Button, Grid } from '@/ui';
import { FieldFrame } from '@/ui/form';

const LETTERS = { high: 'HI', low: 'LO' };

/** A glucometer that is off its scale shows letters, which a number pad cannot type. */
export function MeterLetters({ onPick }: { onPick: (letters: string) => void }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('readings.offScale.meterQuestion')}>
      <Grid>
        {directions.map((direction) => (
          <Button
            key={direction}
            variant="outline"
            size="small"
            label={t(`readings.offScale.meter.${direction}`)}
            onPress={() => onPick(LETTERS[direction])}
          />
        ))}
      </Grid>
    </FieldFrame>
  );
}
