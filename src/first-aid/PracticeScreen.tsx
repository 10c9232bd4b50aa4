import { CPR_RATE, paceOf } from '@dilasa/core/training';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Row, RowGroup, Screen, ScreenHeader, StatusPill, Tappable, Text } from '@/ui';
import { BeatCircle } from './BeatCircle';
import { useBeat } from './use-beat';
import { useTapRate } from './use-tap-rate';

const PACE_LOOKS = {
  none: { tone: 'muted', icon: Target },
  slow: { tone: 'warning', icon: ArrowUp },
  good: { tone: 'good', icon: Check },
  fast: { tone: 'warning', icon: ArrowDown },
} as const;

export function PracticeScreen() {
  const { t } = useTranslation();
  const { isOn, count, toggle } = useBeat();
  const { rate, tap } = useTapRate();
  const pace = rate === null ? 'none' : paceOf(rate);

  return (
    <Screen
      scheme="dark"
      header={
        <ScreenHeader
          back
          eyebrow={t('firstAid.practice.eyebrow')}
          title={t('firstAid.practice.title')}
        />
      }
      footer={
        <Button label={t(isOn ? 'firstAid.cpr.stop' : 'firstAid.cpr.start')} onPress={toggle} />
      }
    >
      <Text tone="muted" className="text-center">
        {t('firstAid.practice.how')}
      </Text>
      <View className="grow items-center justify-center gap-3">
        <Tappable
          aria-label={t('firstAid.practice.tapLabel')}
          onPress={tap}
          className="w-[88%] max-w-80 rounded-full web:select-none"
        >
          <BeatCircle beats={count}>
            <Text variant={rate === null ? 'hero' : 'giant'} tone="onInk" allowFontScaling={false}>
              {rate ?? t('firstAid.practice.tap')}
            </Text>
            <Text variant="strong" tone="onInk" allowFontScaling={false}>
              {t(rate === null ? 'firstAid.practice.tapHint' : 'firstAid.practice.perMinute')}
            </Text>
          </BeatCircle>
        </Tappable>
        <View aria-live="polite">
          <StatusPill {...PACE_LOOKS[pace]} label={t(`firstAid.practice.pace.${pace}`, CPR_RATE)} />
        </View>
      </View>
      <RowGroup>
        <Row
          icon={ArrowDownToLine}
          title={t('firstAid.practice.depth')}
          detail={t('firstAid.practice.depthDetail')}
        />
      </RowGroup>
    </Screen>
  );
}
