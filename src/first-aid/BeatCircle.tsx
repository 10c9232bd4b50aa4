import { BEAT_INTERVAL } from '@dilasa/core/training';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '@/ui';

interface BeatCircleProps extends PropsWithChildren {
  /** The circle sinks and rises once each time that this changes. */
  beats: number;
}

export function BeatCircle({ beats, children }: BeatCircleProps) {
  const [rise] = useState(() => new Animated.Value(1));

  useEffect(() => {
    rise.setValue(0);
    Animated.timing(rise, {
      toValue: 1,
      duration: BEAT_INTERVAL * 0.8,
      easing: Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [rise, beats]);

  const from = (lowest: number) =>
    rise.interpolate({ inputRange: [0, 1], outputRange: [lowest, 1] });
  const pulse = useReducedMotion()
    ? { opacity: from(0.7) }
    : { transform: [{ scale: from(0.86) }] };

  return (
    <View className="aspect-square w-full items-center justify-center">
      <Animated.View style={[StyleSheet.absoluteFill, pulse]}>
        <View className="absolute inset-0 rounded-full bg-accent/10" />
        <View className="absolute inset-[7%] rounded-full bg-accent/20" />
        <View className="absolute inset-[13%] rounded-full bg-accent" />
      </Animated.View>
      <View className="items-center">{children}</View>
    </View>
  );
}
