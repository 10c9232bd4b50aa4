import { router, usePathname } from 'expo-router';
import { useMemo } from 'react';

/** Opens a list's items at `tab/item`, in a `ListDetailStack`. */
export function useDetail(tab: string) {
  const path = usePathname();

  return useMemo(() => {
    // Also true on a route nested under `item`.
    const isOpen = (item: string) => `${path}/`.startsWith(`${tab}/${item}/`);

    function open(item: string) {
      // Beside its list, one detail takes the place of another, so that Back is always the list.
      if (path === tab) router.navigate(`${tab}/${item}`);
      else if (!isOpen(item)) router.replace(`${tab}/${item}`);
    }

    return { isOpen, open };
  }, [path, tab]);
}
