import { withLayoutContext } from 'expo-router';
import {
  TabRouter,
  useNavigationBuilder,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  type TabRouterOptions,
} from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { TabScene } from './TabScene';
import { TabView, type TabViewProps } from './TabView';
import { usePreloadedTabCount } from './use-preloaded-tab-count';

interface RoleTabsProps extends TabViewProps {
  /** Mounts every tab in the background after startup, so that each opens at once. */
  preload?: boolean;
}

const useTabNavigator = useNavigationBuilder<
  TabNavigationState<ParamListBase>,
  TabRouterOptions,
  TabActionHelpers<ParamListBase>,
  object,
  { tabPress: { data: undefined; canPreventDefault: true } }
>;

function TabNavigator({ children, preload, ...view }: RoleTabsProps & { children: ReactNode }) {
  const { state, descriptors, navigation, NavigationContent } = useTabNavigator(TabRouter, {
    children,
    backBehavior: 'history',
  });
  const preloadedCount = usePreloadedTabCount(preload ? state.routes.length : 0);
  const scenes = state.routes.map(({ key, name }, index) => [
    name,
    <TabScene key={key} isFocused={index === state.index} isPreloaded={index < preloadedCount}>
      {descriptors[key]?.render()}
    </TabScene>,
  ]);

  function navigateToTab(name: string) {
    const { routes, index } = navigation.getState();
    const target = routes.find((route) => route.name === name)?.key;
    // A stack inside the focused tab handles this event by returning to its first screen.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== routes[index]?.name) navigation.navigate(name);
  }

  return (
    <NavigationContent>
      <TabView
        {...view}
        scenes={Object.fromEntries(scenes)}
        focusedName={state.routes[state.index]?.name}
        onNavigate={navigateToTab}
      />
    </NavigationContent>
  );
}

const Tabs = withLayoutContext(TabNavigator);

/** One role's tabs. */
export function RoleTabs(props: RoleTabsProps) {
  return (
    <Tabs {...props}>
      {props.tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
