import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOptimisticValue, useWide } from '@/ui';
import { TabBarClearance } from '@/ui/page-frame';
import { Sidebar } from './Sidebar';
import type { Tab, TabPanelsProps } from './tab';
import { TAB_BAR_HEIGHT, TabBar } from './TabBar';
import { TabPanels } from './TabPanels';

export interface TabViewProps {
  tabs: readonly Tab[];
  /** The round action beside the pill. */
  action?: ReactNode;
  /** Staff give their name, and get a sidebar in place of the pill on a wide window. */
  sidebarUser?: string;
}

interface NavigatorProps extends Pick<TabPanelsProps, 'scenes'> {
  focusedName: string | undefined;
  onNavigate: (name: string) => void;
}

/** The open tab and the tab list. */
export function TabView(props: TabViewProps & NavigatorProps) {
  const { tabs, action, sidebarUser, scenes, focusedName, onNavigate } = props;
  const hasSidebar = useWide() && sidebarUser !== undefined;
  // A navigation renders every enclosing navigator synchronously, so the tab is painted first.
  const [current, updateCurrent] = useOptimisticValue(focusedName);
  const openTab = (name: string) => void updateCurrent(name, () => onNavigate(name));

  const list = { tabs, current, onOpen: openTab };
  return (
    <TabBarClearance value={hasSidebar ? 0 : TAB_BAR_HEIGHT}>
      <View className="flex-1 flex-row">
        {hasSidebar && <Sidebar {...list} userName={sidebarUser} />}
        <TabPanels scenes={scenes} current={current} />
        {!hasSidebar && <TabBar {...list} action={action} />}
      </View>
    </TabBarClearance>
  );
}
