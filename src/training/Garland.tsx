import type { TrainingModule } from '@dilasa/core/training';
import Award from 'lucide-react-native/icons/award';
import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { Icon, useReducedMotion } from '@/ui';
import { MODULE_ICONS } from './module-icons';

const RADIUS = 92;
const BLOOM_MILLISECONDS = 130;

/** Every lesson's icon opens in turn, in a ring around a medal. */
export function Garland({ modules }: { modules: TrainingModule[] }) {
  const count = modules.length;
  const [opened] = useState(() => new Animated.Value(useReducedMotion.getState() ? count : 0));

  useEffect(() => {
    const opening = Animated.timing(opened, {
      toValue: count,
      duration: count * BLOOM_MILLISECONDS,
      useNativeDriver: Platform.OS !== 'web',
    });
    opening.start();
    return () => opening.stop();
  }, [opened, count]);

  function placeOf(index: number) {
    const angle = (2 * Math.PI * index) / count;
    const turn = [index, index + 1];
    const transform = [
      { translateX: RADIUS * Math.sin(angle) },
      { translateY: -RADIUS * Math.cos(angle) },
      {
        scale: opened.interpolate({ inputRange: turn, outputRange: [0, 1], extrapolate: 'clamp' }),
      },
    ];
    return { position: 'absolute', transform } as const;
  }

  return (
    <View aria-hidden className="mb-2 h-60 w-60 items-center justify-center">
      <View className="absolute h-[187px] w-[187px] rounded-full border-[3px] border-marigold" />
      <View className="h-28 w-28 items-center justify-center rounded-full bg-accent">
        <Icon icon={Award} tone="onInk" size={56} />
      </View>
      {modules.map(({ id, icon }, index) => (
        <Animated.View key={id} style={placeOf(index)}>
          <View className="h-12 w-12 items-center justify-center rounded-full border border-line bg-card">
            <Icon icon={MODULE_ICONS[icon]} tone="accent" />
          </View>
        </Animated.View>
      ))}
    </View>
  );
}
