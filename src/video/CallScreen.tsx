import { isStaff } from '@dilasa/core/people';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { createStaffScreen } from '@/root/create-staff-screen';
import { useUser } from '@/session/store';
import { useWide } from '@/ui';
import { TicketedRoom } from './TicketedRoom';

const VitalsPanel = createStaffScreen('VitalsPanel');

export function CallScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role } = useUser();
  const showsVitals = useWide() && isStaff(role);
  // A screen stays mounted under the next, where nobody would know that the camera is still on.
  const isInView = useIsFocused();

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">{isInView && <TicketedRoom key={id} roomName={id} />}</View>
      {showsVitals && (
        <View className="w-[400px] border-l border-line">
          <VitalsPanel />
        </View>
      )}
    </View>
  );
}
