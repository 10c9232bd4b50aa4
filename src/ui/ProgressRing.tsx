import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { clampShare, progressRole, type ProgressProps } from './progress';
import { useColors } from './theme/scheme';
import type { ColorName } from './theme/tokens';

interface ProgressRingProps extends ProgressProps, PropsWithChildren {
  size?: number;
  tone?: ColorName;
}

export function ProgressRing(props: ProgressRingProps) {
  const { size = 64, tone = 'accent', children } = props;
  const colors = useColors();
  const share = clampShare(props.value);
  const strokeWidth = size / 12;
  const radius = (size - strokeWidth) / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      {...progressRole(props)}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute">
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={colors[tone]}
              strokeLinecap="round"
              transform={`rotate(-90 ${circle.cx} ${circle.cy})`}
              strokeDasharray={[length * share, length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
