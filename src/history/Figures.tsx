import type { VitalHistory } from '@dilasa/core/history';
import { hasTarget } from '@dilasa/core/readings';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { useVitalWording } from '@/readings/wording';
import { Grid } from '@/ui';
import { Figure } from './Figure';

/** The average, and the share in range. */
export function Figures({ history }: { history: VitalHistory }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useVitalWording();
  const { vital, average, count, inRange, target } = history;
  if (!average) return null;

  const isDaily = vital === 'steps';
  const counts = { part: format.number(inRange), whole: format.number(count) };
  return (
    <Grid>
      <Figure
        label={t(isDaily ? 'history.dailyAverage' : 'history.average')}
        value={wording.value({ vital, ...average })}
        suffix={isDaily ? undefined : wording.unit(vital)}
      />
      {hasTarget(vital, target) && (
        <Figure
          label={t('history.inRange')}
          // Rounded down, so that 100% means every one.
          value={`${Math.floor((inRange * 100) / count)}%`}
          suffix={
            history.thinned ? undefined : t(isDaily ? 'history.ofDays' : 'history.of', counts)
          }
        />
      )}
    </Grid>
  );
}
