import { isStaff } from '@dilasa/core/people';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { useAppointment } from '@/appointments/queries';
import { useUser } from '@/session/store';
import { useWide } from '@/ui';
import { TicketedRoom } from './TicketedRoom';
import { VitalsPanel } from './VitalsPanel';

export function CallScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role } = useUser();
  const showsVitals = useWide() && isStaff(role);
  const { data, error } = useAppointment(id);
  // A screen stays mounted under the next, where nobody would know that the camera is still on.
  const isInView = useIsFocused();

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">{isInView && <TicketedRoom key={id} roomName={id} />}</View>
      {showsVitals && data && error?.code !== 'not_found' && (
        <View className="w-[400px] border-l border-line">
          <VitalsPanel patientId={data.patientId} />
        </View>
      )}
    </View>
  );
}
