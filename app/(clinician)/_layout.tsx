import { RoleStack } from '@/root/RoleStack';

export default function ClinicianLayout() {
  return <RoleStack group="clinician" />;
}
