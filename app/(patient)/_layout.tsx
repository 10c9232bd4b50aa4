import { DeviceResults } from '@/readings/devices/DeviceResults';
import { RoleStack } from '@/root/RoleStack';

export default function PatientLayout() {
  return (
    <RoleStack group="patient">
      <DeviceResults />
    </RoleStack>
  );
}
