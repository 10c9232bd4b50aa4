import { useDeferredValue, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { PreloadedContext } from '@/ui/preloaded-context';

interface TabSceneProps extends PropsWithChildren {
  isFocused: boolean;
  /** Mounts `children` before the tab is first focused. */
  isPreloaded: boolean;
}

/** The content of one tab. */
export function TabScene({ isFocused, isPreloaded, children }: TabSceneProps) {
  // Deferred, so that the tab list waits for neither a mount nor the restyle that `inert` causes.
  const isActive = useDeferredValue(isFocused);
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive && !wasActive) setWasActive(true);

  return (
    // On the web an inactive tab is only covered, which would leave it focusable.
    <View className="flex-1" inert={!isActive}>
      <PreloadedContext value={!wasActive}>
        {(wasActive || isPreloaded) && children}
      </PreloadedContext>
    </View>
  );
}
