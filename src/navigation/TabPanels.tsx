import { StyleSheet, View } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';
import type { TabPanelsProps } from './tab';

/** Values of `activityState`. A detached screen stays mounted, outside the native view hierarchy. */
const DETACHED = 0;
const ON_TOP = 2;

const FILL = { flex: 1 };

export function TabPanels({ scenes, current }: TabPanelsProps) {
  return (
    <ScreenContainer hasTwoStates style={FILL}>
      {Object.entries(scenes).map(([name, scene]) => (
        <Screen
          key={name}
          activityState={name === current ? ON_TOP : DETACHED}
          style={StyleSheet.absoluteFill}
        >
          {/* Without `collapsable`, a change of `aria-hidden` would reparent the native views. */}
          <View collapsable={false} aria-hidden={name !== current} className="flex-1 bg-page">
            {scene}
          </View>
        </Screen>
      ))}
    </ScreenContainer>
  );
}
