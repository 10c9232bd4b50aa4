import { Redirect, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';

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
  return (
    <Redirect href={{ pathname: `/(${group})${pathname}`, params: Object.fromEntries(query) }} />
  );
}
