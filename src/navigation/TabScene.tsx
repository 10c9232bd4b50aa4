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
  // Deferred, because changing `inert` restyles the whole tab, which would delay its first frame.
  const isActive = useDeferredValue(useIsFocused());
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive && !wasActive) setWasActive(true);

  return (
    // On the web the navigator only covers an inactive tab, which would leave it focusable.
    <View className="flex-1" inert={!isActive}>
      <PreloadedContext value={!wasActive}>
        {isMounted && !isRestoring && children}
      </PreloadedContext>
    </View>
  );
}
