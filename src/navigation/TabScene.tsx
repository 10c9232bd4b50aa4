import { useIsRestoring } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useDeferredValue, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { PreloadedContext } from '@/ui/preloaded-context';

interface TabSceneProps extends PropsWithChildren {
  /** Mounts `children` in a background render, so the tab bar responds without waiting for them. */
  isDeferred: boolean;
}

/** The content of one tab. */
export function TabScene({ isDeferred, children }: TabSceneProps) {
  const isMounted = useDeferredValue(true, !isDeferred);
  // Waiting for the device's cache saves rendering the screen twice at startup.
  const isRestoring = useIsRestoring();
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  // Deferred, because removing `inert` restyles the whole tab, which would delay its first frame.
  const isPreloaded = !useDeferredValue(wasFocused);

  return (
    // On the web the navigator only covers a preloaded tab, which would leave it focusable.
    <View className="flex-1" inert={isPreloaded}>
      <PreloadedContext value={isPreloaded}>
        {isMounted && !isRestoring && children}
      </PreloadedContext>
    </View>
  );
}
