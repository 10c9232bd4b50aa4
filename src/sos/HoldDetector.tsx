import { SOS_TIMING } from '@dilasa/core/incidents';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Hold } from './use-hold';

/** In points. A shaking thumb may leave the button altogether. */
const MAX_DRIFT = 120;

/** Drives `hold` from a long press on `children`. */
export function HoldDetector({ hold, children }: { hold: Hold; children: ReactNode }) {
  const longPress = Gesture.LongPress()
    .withTestId('sos-hold')
    .runOnJS(true)
    .minDuration(SOS_TIMING.hold)
    .maxDistance(MAX_DRIFT)
    .shouldCancelWhenOutside(false)
    .onBegin(hold.press)
    .onStart(hold.complete)
    .onFinalize(hold.release);

  return (
    <GestureDetector gesture={longPress}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
