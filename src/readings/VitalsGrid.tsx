import { vitals, type LatestVitals, type Ranges, type Vital } from '@dilasa/core/readings';
import { Grid } from '@/ui';
import { EmptyVitalTile } from './EmptyVitalTile';
import { VitalTile } from './VitalTile';

interface VitalsGridProps {
  latest: LatestVitals;
  ranges?: Ranges;
  only?: readonly Vital[];
  columns?: 2 | 3 | 4;
  /** Measurements that are still only on this phone. */
  unsentIds?: readonly string[];
  /** The one whose chart is open. */
  selected?: Vital;
  onPress?: (vital: Vital) => void;
  /** Offered on a vital that has never been measured. */
  onAdd?: (vital: Vital) => void;
}

/** The latest measurement of each vital, with its standing and its age. */
export function VitalsGrid(props: VitalsGridProps) {
  const { latest, ranges, only = vitals, columns, unsentIds, selected, onPress, onAdd } = props;
  return (
    <Grid columns={columns}>
      {only.map((vital) => {
        const measurement = latest[vital];
        return measurement ? (
          <VitalTile
            key={vital}
            measurement={measurement}
            ranges={ranges}
            isUnsent={unsentIds?.includes(measurement.id)}
            selected={vital === selected}
            onPress={onPress && (() => onPress(vital))}
          />
        ) : (
          <EmptyVitalTile key={vital} vital={vital} onPress={onAdd && (() => onAdd(vital))} />
        );
      })}
    </Grid>
  );
}
