import { RoleStack } from '@/root/RoleStack';

export default function ManagerLayout() {
  return <RoleStack group="manager" />;
}
