import type { Point, VitalHistory } from '@dilasa/core/history';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useFormat } from '@/i18n/format';
import { useVitalWording } from '@/readings/wording';
import { Backdrop } from './Backdrop';
import { Bars } from './Bars';
import { HEIGHT, layOut, nearestPoint } from './layout';
import { Lines } from './Lines';

interface ChartProps {
  history: VitalHistory;
  selected: Point;
  onSelect: (point: Point) => void;
}

export function Chart({ history, selected, onSelect }: ChartProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useVitalWording();
  const [width, setWidth] = useState(0);
  const layout = useMemo(() => layOut(history, width), [history, width]);

  const { vital, points, target, firstDay } = history;
  const Marks = vital === 'steps' ? Bars : Lines;
  const description = t('history.chart', {
    vital: wording.name(vital),
    since: format.date(firstDay),
    lowest: wording.withUnit(points.reduce((a, b) => (b.value < a.value ? b : a))),
    highest: wording.withUnit(points.reduce((a, b) => (b.value > a.value ? b : a))),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      className="web:cursor-pointer web:select-none"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      // A Pressable's press has no position on the web.
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
        onSelect(nearestPoint(layout, locationX, locationY))
      }
    >
      <View className="pointer-events-none">
        <Svg width="100%" height={HEIGHT}>
          {width > 0 && <Backdrop layout={layout} />}
          {width > 0 && <Marks layout={layout} target={target} selected={selected} />}
        </Svg>
      </View>
    </View>
  );
}
