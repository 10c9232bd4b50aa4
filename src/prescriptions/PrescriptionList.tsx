import { hasEnded, medicineName, type Prescription } from '@dilasa/core/prescriptions';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { Row, RowGroup, Text } from '@/ui';
import { directionsOf, keepWithUnit } from './wording';

interface PrescriptionListProps {
  prescriptions: readonly Prescription[];
  onPress?: (prescription: Prescription) => void;
}

export function PrescriptionList({ prescriptions, onPress }: PrescriptionListProps) {
  const { t } = useTranslation();
  const { fullDate } = useFormat();
  const today = useToday();

  function courseOf({ startsOn, endsOn, stoppedOn }: Prescription) {
    const first = fullDate(startsOn);
    if (stoppedOn) {
      const wording = stoppedOn > startsOn ? 'ranAndStopped' : 'stopped';
      return t(`prescriptions.course.${wording}`, { first, day: fullDate(stoppedOn) });
    }
    if (endsOn) return t('prescriptions.course.between', { first, last: fullDate(endsOn) });
    return t(`prescriptions.course.${startsOn > today ? 'from' : 'since'}`, { day: first });
  }

  return (
    <RowGroup>
      {prescriptions.map((prescription) => (
        <Row
          key={prescription.id}
          icon={Pill}
          tone={hasEnded(prescription, today) ? 'muted' : 'accent'}
          title={keepWithUnit(medicineName(prescription))}
          onPress={onPress && (() => onPress(prescription))}
        >
          <Text variant="detail" tone="ink">
            {directionsOf(t, prescription)}
          </Text>
          {prescription.note ? <Text variant="detail">{prescription.note}</Text> : null}
          <Text variant="detail">{courseOf(prescription)}</Text>
        </Row>
      ))}
    </RowGroup>
  );
}
