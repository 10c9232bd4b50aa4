import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MARK_SIDE, markPaths } from './logo-mark';
import { Text } from './Text';
import { useColors } from './theme/scheme';

/** The mark and the name. */
export function Logo() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="flex-row items-center gap-2">
      <View aria-hidden>
        <Svg width={38} height={38} viewBox={`0 0 ${MARK_SIDE} ${MARK_SIDE}`}>
          <Path d={markPaths.heart} fill={colors.marigold} />
          <Path d={markPaths.hand} fill={colors.accent} />
        </Svg>
      </View>
      <Text variant="heading" tone="accent">
        {t('common.appName')}
      </Text>
    </View>
  );
}
