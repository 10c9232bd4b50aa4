import { SOS_TIMING } from '@dilasa/core/incidents';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '@/ui';
import { FOCUS_RING } from '@/ui/Tappable';
import { beginSos } from './actions';
import { holdEquivalents } from './hold-equivalents';
import { HoldHintSheet } from './HoldHintSheet';
import { HoldProgress } from './HoldProgress';
import { useHold } from './use-hold';

/** In points. A shaking thumb may leave the button altogether. */
const DRIFT_ALLOWED = 120;

export function SosButton() {
  const { t } = useTranslation();
  const hold = useHold(() => beginSos('manual'));
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(SOS_TIMING.hold)
    .maxDistance(DRIFT_ALLOWED)
    .shouldCancelWhenOutside(false)
    .onBegin(hold.press)
    .onStart(hold.complete)
    .onFinalize(hold.release);

  return (
    <View>
      {hold.endsAt !== null && <HoldProgress endsAt={hold.endsAt} />}
      <View
        role="button"
        aria-label={t('sos.button.label')}
        tabIndex={0}
        className={`rounded-full ${FOCUS_RING}`}
        {...holdEquivalents(hold)}
      >
        <GestureDetector gesture={longPress}>
          <View collapsable={false} className="-m-1 rounded-full bg-sos/15 p-1">
            <View
              className={`h-[72px] w-[72px] items-center justify-center rounded-full ${hold.endsAt === null ? 'bg-sos' : 'bg-emergency'}`}
            >
              <Text variant="heading" tone="white" allowFontScaling={false}>
                {t('sos.name')}
              </Text>
            </View>
          </View>
        </GestureDetector>
      </View>
      {hold.wasCutShort && <HoldHintSheet onClose={hold.reset} />}
    </View>
  );
}
