import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useWide } from '@/ui';
import { TabBarClearance } from '@/ui/page-frame';
import { Sidebar } from './Sidebar';
import type { Tab, TabListProps } from './tab';
import { TAB_BAR_HEIGHT, TabBar } from './TabBar';
import { TabScene } from './TabScene';
import { usePreloadedTabCount } from './use-preloaded-tab-count';

interface RoleTabsProps {
  tabs: readonly Tab[];
  /** The round action beside the pill. */
  action?: ReactNode;
  /** Staff give their name, and get a sidebar in place of the pill on a wide window. */
  sidebarUser?: string;
  /** Mounts every tab in the background after startup, so that each opens at once. */
  preload?: boolean;
}

function listOf(tabs: readonly Tab[], { state, navigation }: BottomTabBarProps): TabListProps {
  const current = state.routes[state.index]?.name;
  return {
    tabs,
    current,
    onOpen(name) {
      const target = state.routes.find((route) => route.name === name)?.key;
      // A stack inside the open tab hears this, and returns to its first screen.
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      if (name !== current) navigation.navigate(name);
    },
  };
}

/** One role's tabs. */
export function RoleTabs({ tabs, action, sidebarUser, preload = false }: RoleTabsProps) {
  const sidebar = useWide() && sidebarUser !== undefined;
  const preloadedCount = usePreloadedTabCount(preload ? tabs.length : 0);
  return (
    <TabBarClearance value={sidebar ? 0 : TAB_BAR_HEIGHT}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: sidebar ? 'left' : 'bottom' }}
        // The tab that opens at startup is not deferred, which would only make it appear later.
        screenLayout={({ children, navigation }) => (
          <TabScene isDeferred={navigation.getState().history.length > 1}>{children}</TabScene>
        )}
        tabBar={(bar) =>
          sidebar ? (
            <Sidebar {...listOf(tabs, bar)} userName={sidebarUser} />
          ) : (
            <TabBar {...listOf(tabs, bar)} action={action} />
          )
        }
      >
        {tabs.map(({ name, label }, index) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{ title: label, lazy: index >= preloadedCount }}
          />
        ))}
      </Tabs>
    </TabBarClearance>
  );
}
