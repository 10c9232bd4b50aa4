import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useWide } from '@/ui';
import { TabBarClearance } from '@/ui/page-frame';
import { DeferredMount } from './DeferredMount';
import { Sidebar } from './Sidebar';
import type { Tab, TabListProps } from './tab';
import { TAB_BAR_HEIGHT, TabBar } from './TabBar';

interface RoleTabsProps {
  tabs: readonly Tab[];
  /** The round action beside the pill. */
  action?: ReactNode;
  /** Staff give their name, and get a sidebar in place of the pill on a wide window. */
  sidebarUser?: string;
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
export function RoleTabs({ tabs, action, sidebarUser }: RoleTabsProps) {
  const sidebar = useWide() && sidebarUser !== undefined;
  return (
    <TabBarClearance value={sidebar ? 0 : TAB_BAR_HEIGHT}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: sidebar ? 'left' : 'bottom' }}
        screenLayout={({ children }) => <DeferredMount>{children}</DeferredMount>}
        tabBar={(bar) =>
          sidebar ? (
            <Sidebar {...listOf(tabs, bar)} userName={sidebarUser} />
          ) : (
            <TabBar {...listOf(tabs, bar)} action={action} />
          )
        }
      >
        {tabs.map(({ name, label }) => (
          <Tabs.Screen key={name} name={name} options={{ title: label }} />
        ))}
      </Tabs>
    </TabBarClearance>
  );
}
