import type { Trace } from '@dilasa/core/ecg';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text, useColors } from '@/ui';
import { LARGE_SQUARE, layOutPaper, ruling } from './paper';

export const EcgPaper = memo(function EcgPaper({ trace }: { trace: Trace }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [screenWidth, setScreenWidth] = useState(0);
  const paper = screenWidth > 0 ? layOutPaper(trace, screenWidth) : undefined;

  return (
    <View
      accessible
      role="img"
      aria-label={t('ecg.paper')}
      className="min-h-24 gap-1.5"
      onLayout={({ nativeEvent }) => setScreenWidth(nativeEvent.layout.width)}
    >
      {paper?.lines.map((line) => (
        <View key={line.startsAt}>
          <Text variant="caption">{t('ecg.seconds', { seconds: line.startsAt })}</Text>
          <Svg
            width="100%"
            height={(screenWidth * paper.height) / paper.width}
            viewBox={`0 0 ${paper.width} ${paper.height}`}
          >
            <Rect width={paper.width} height={paper.height} fill={colors.ecgPaper} />
            <Path d={ruling(paper, 1)} stroke={colors.ecgRule} strokeWidth={0.08} />
            <Path d={ruling(paper, LARGE_SQUARE)} stroke={colors.ecgRule} strokeWidth={0.22} />
            <Path
              d={paper.calibration + line.trace}
              fill="none"
              stroke={colors.ink}
              strokeWidth={0.3}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      ))}
    </View>
  );
});
