import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, Icon, Tappable, Text } from '@/ui';
import { PageFade } from './PageFade';
import { useTabControl, type TabListProps } from './tab';

/** What the bar covers above the home bar. */
export const TAB_BAR_HEIGHT = 92;

/** A narrower window has no room for five labels, so only the open tab shows its own. */
const FIVE_LABELS_FROM = 360;

const styles = StyleSheet.create({
  // Only a compiled style gives `box-none` its meaning on the web.
  passTouches: { pointerEvents: 'box-none' },
  lift: { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.12)' },
});

/** The floating pill of tabs, with room for one round action beside it. */
export function TabBar({ action, ...list }: TabListProps & { action?: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const control = useTabControl(list);
  const { width } = useWindowDimensions();
  const crowded = list.tabs.length >= 5;
  const allLabelled = !crowded || width >= FIVE_LABELS_FROM;

  return (
    <View
      role="navigation"
      className="absolute bottom-0 left-0 right-0 items-center pt-6"
      style={[styles.passTouches, { paddingBottom: bottom + 14 }]}
    >
      <PageFade />
      <View className="w-full max-w-column flex-row items-center gap-2 px-3">
        <View
          role="tablist"
          className="flex-1 flex-row rounded-full border border-line bg-card p-1"
          style={styles.lift}
        >
          {list.tabs.map((tab) => {
            const selected = tab.name === list.current;
            const tone = selected ? 'accent' : 'muted';
            return (
              <Tappable
                key={tab.name}
                {...control(tab)}
                className={`h-14 min-w-12 shrink grow items-center justify-center rounded-full ${selected && crowded ? 'px-2.5' : 'px-0.5'} ${selected ? 'bg-accent-wash' : 'bg-card'}`}
              >
                <Icon icon={tab.icon} tone={tone} />
                {(selected || allLabelled) && (
                  <Text variant="tag" tone={tone} numberOfLines={1} allowFontScaling={false}>
                    {tab.label}
                  </Text>
                )}
                <View className="absolute left-1/2 top-0 ml-1">
                  <Badge count={tab.badge} isUrgent={tab.isUrgent} />
                </View>
              </Tappable>
            );
          })}
        </View>
        {action}
      </View>
    </View>
  );
}
