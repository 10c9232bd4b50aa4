import { use, useEffect, useState, type PropsWithChildren } from 'react';
import { Animated, Easing, Platform, type ViewStyle } from 'react-native';
import { PreloadedContext } from './preloaded-context';
import { useReducedMotion } from './use-reduced-motion';

interface RiseProps extends PropsWithChildren {
  distance?: number;
  /** False renders the content fully visible on the first frame. */
  animated?: boolean;
  /** Classes do not reach an animated view on the web. */
  style?: ViewStyle;
}

/** Fades its content in with a short rise, unless the user has asked for less motion. */
export function Rise({ distance = 10, animated = true, style, children }: RiseProps) {
  const isPreloaded = use(PreloadedContext);
  const [isAnimated] = useState(() => animated && !isPreloaded && !useReducedMotion.getState());
  const [arrival] = useState(() => new Animated.Value(isAnimated ? 0 : 1));

  useEffect(() => {
    if (!isAnimated) return;
    const entry = Animated.timing(arrival, {
      toValue: 1,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    entry.start();
    return () => entry.stop();
  }, [arrival, isAnimated]);

  const translateY = arrival.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return (
    <Animated.View style={[style, { opacity: arrival, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
