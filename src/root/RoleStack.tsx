import type { Role } from '@dilasa/core/people';
import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useUser } from '@/session/store';
import { RedirectToGroup } from './RedirectToGroup';
import { ROUTE_GROUPS } from './route-groups';

interface RoleStackProps extends PropsWithChildren {
  group: (typeof ROUTE_GROUPS)[Role];
}

/** The guarded routes of one group in app/. Children are what runs beside its screens. */
export function RoleStack({ group, children }: RoleStackProps) {
  const ownGroup = ROUTE_GROUPS[useUser().role];
  if (group !== ownGroup) return <RedirectToGroup group={ownGroup} />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      {children}
    </>
  );
}
