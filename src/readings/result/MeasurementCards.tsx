import { verdictOf, type Measurement } from '@dilasa/core/readings';
import { useNow } from '@/api/clock';
import { Card, Row } from '@/ui';
import { useOwnRanges } from '../own-record';
import { StandingPill } from '../StandingPill';
import { useVitalWording } from '../wording';

export function MeasurementCards({ measurements }: { measurements: Measurement[] }) {
  const wording = useVitalWording();
  const ranges = useOwnRanges();
  const now = useNow();
  return measurements.map((measurement) => (
    <Card key={measurement.id} flush>
      <Row
        title={wording.withUnit(measurement)}
        detail={wording.name(measurement.vital)}
        trailing={<StandingPill standing={verdictOf(measurement, ranges, now)} />}
      />
    </Card>
  ));
}
