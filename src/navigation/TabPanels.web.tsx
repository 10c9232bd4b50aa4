import { View } from 'react-native';
import type { TabPanelsProps } from './tab';

/** The open tab covers the others, because `display: none` would discard their layout. */
export function TabPanels({ scenes, current }: TabPanelsProps) {
  return (
    <View className="flex-1 overflow-hidden">
      {Object.entries(scenes).map(([name, scene]) => (
        <View
          key={name}
          aria-hidden={name !== current}
          className={`absolute inset-0 bg-page [contain:strict] ${name === current ? 'z-10' : ''}`}
        >
          {scene}
        </View>
      ))}
    </View>
  );
}
