import { RoleStack } from '@/root/RoleStack';

export default function CaregiverLayout() {
  return <RoleStack group="caregiver" />;
}
