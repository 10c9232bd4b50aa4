import { useEffect } from 'react';
import { preloadFirstAid } from '@/first-aid/media';
import { RoleStack } from '@/root/RoleStack';

export default function CaregiverLayout() {
  useEffect(preloadFirstAid, []);
  return <RoleStack group="caregiver" />;
}
