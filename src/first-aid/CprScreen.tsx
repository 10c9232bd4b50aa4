import { SECOND } from '@dilasa/core/time';
import { BEAT_INTERVAL, isTimeToSwap } from '@dilasa/core/training';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAmbulanceNumber } from '@/api/programme';
import { stopwatch } from '@/i18n/stopwatch';
import {
  CallAmbulanceButton,
  IconButton,
  NumberedSteps,
  Picture,
  Screen,
  ScreenHeader,
  StatusPill,
  Text,
} from '@/ui';
import { BeatCircle } from './BeatCircle';
import { PICTURES } from './media';
import { useBeat } from './use-beat';

export function CprScreen() {
  const { t } = useTranslation();
  const ambulance = useAmbulanceNumber();
  const { isOn, count, toggle } = useBeat();
  const time = stopwatch((count * BEAT_INTERVAL) / SECOND);

  return (
    <Screen
      urgent
      scheme="dark"
      header={<ScreenHeader back title={t('firstAid.cpr.heading')} />}
      footer={<CallAmbulanceButton variant="danger" />}
    >
      <Text className="text-center">{t('firstAid.cpr.when', { ambulance })}</Text>
      <View className="items-center gap-2">
        <View className="w-3/5">
          <BeatCircle beats={count}>
            <Text variant="title" tone="onInk" allowFontScaling={false}>
              {t(isOn ? 'firstAid.cpr.push' : 'firstAid.cpr.paused')}
            </Text>
          </BeatCircle>
        </View>
        <View className="max-w-full flex-row items-center gap-3">
          <View className="shrink">
            {isTimeToSwap(count) ? (
              <StatusPill tone="warning" icon={Repeat} label={t('firstAid.cpr.swap')} />
            ) : (
              <StatusPill tone="muted" icon={Timer} label={t('firstAid.cpr.elapsed', { time })} />
            )}
          </View>
          <IconButton
            icon={isOn ? Pause : Play}
            label={t(isOn ? 'firstAid.cpr.stop' : 'firstAid.cpr.start')}
            onPress={toggle}
          />
        </View>
      </View>
      <NumberedSteps steps={t('firstAid.cpr.steps', { returnObjects: true })} />
      <Picture source={PICTURES.cprHands} className="mt-1 rounded-card" />
      <Picture source={PICTURES.cprPush} className="rounded-card" />
    </Screen>
  );
}
