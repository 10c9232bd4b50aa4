import { FirstAidPreloader } from '@/first-aid/FirstAidPreloader';
import { RoleStack } from '@/root/RoleStack';

export default function CaregiverLayout() {
  return (
    <RoleStack group="caregiver">
      <FirstAidPreloader />
    </RoleStack>
  );
}
