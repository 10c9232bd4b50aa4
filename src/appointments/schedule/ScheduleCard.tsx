import type { Appointment } from '@dilasa/core/appointments';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Row, Text } from '@/ui';
import { AppointmentPill } from '../AppointmentPill';
import { APPOINTMENT_ICONS } from '../icons';

interface ScheduleCardProps {
  appointment: Appointment;
  when: string;
  selected: boolean;
  onPress: () => void;
}

export function ScheduleCard({ appointment, when, selected, onPress }: ScheduleCardProps) {
  const { t } = useTranslation();
  const { kind, patient, origin, status } = appointment;
  return (
    <Card flush selected={selected} onPress={onPress}>
      <Row
        icon={APPOINTMENT_ICONS[kind]}
        tone={status === 'cancelled' ? 'muted' : 'accent'}
        title={patient.name}
        detail={`${when} · ${t(`appointments.kind.${kind}`)}`}
      >
        <View className="flex-row flex-wrap items-center gap-x-2 pb-0.5 pt-1.5">
          <AppointmentPill appointment={appointment} />
          {origin === 'alert' && (
            <Text variant="tag" tone="warning">
              {t('appointments.origin.alert.title')}
            </Text>
          )}
        </View>
      </Row>
    </Card>
  );
}
