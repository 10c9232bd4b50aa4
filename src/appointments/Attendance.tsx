import { isPending, whoJoined, type Appointment } from '@dilasa/core/appointments';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Row, RowGroup, Section } from '@/ui';

/** Who came to a call, once anyone has. */
export function Attendance({ call }: { call: Appointment }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!call.host || whoJoined(call) === 'nobody') return null;

  const absence = t(`appointments.joined.${isPending(call) ? 'notYet' : 'no'}`);
  const sides = [
    { ...call.patient, joinedAt: call.patientJoinedAt },
    { ...call.host, joinedAt: call.hostJoinedAt },
  ];
  return (
    <Section title={t('appointments.joined.title')}>
      <RowGroup>
        {sides.map(({ id, name, joinedAt }) => (
          <Row
            key={id}
            icon={joinedAt ? Check : Minus}
            tone={joinedAt ? 'good' : 'muted'}
            title={name}
            detail={
              joinedAt ? t('appointments.joined.at', { time: format.time(joinedAt) }) : absence
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
