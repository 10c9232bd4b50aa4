import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from './theme/scheme';

/** The soft light at the top of a dark page. */
export function PageGlow() {
  const { glow, page } = useColors();
  const id = useId();
  if (glow === page) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute left-0 right-0 top-0 h-72">
      <Svg width="100%" height="100%" viewBox="0.3 0 1.4 1" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={id} cx={1} cy={0} r={1} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={glow} />
            <Stop offset={1} stopColor={glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={2} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
