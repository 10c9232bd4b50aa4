import { Redirect, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useState } from 'react';

/**
 * Opens the present address within another group. Roles share addresses such as `/alerts`, and the
 * router takes a link or a reload to the first group that has one.
 */
export function RedirectToGroup({ group }: { group: string }) {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const query = Object.entries(useGlobalSearchParams()).filter(
    ([name]) => !segments.includes(`[${name}]`),
  );
  // Read once: the router resets `pathname` to `/` when it finds no navigator mounted for it.
  const [href] = useState({
    pathname: `/(${group})${pathname}`,
    params: Object.fromEntries(query),
  });
  return <Redirect href={href} />;
}
