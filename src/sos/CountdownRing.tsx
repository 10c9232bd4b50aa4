import { SOS_TIMING } from '@dilasa/core/incidents';
import { SECOND } from '@dilasa/core/time';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ProgressRing, Text } from '@/ui';
import { useTimeLeft } from './use-time-left';

const TALL_FROM = 700;

export function CountdownRing({ deadline }: { deadline: number }) {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= TALL_FROM;
  const left = useTimeLeft(deadline);
  const count = Math.ceil(left / SECOND);
  const unit = t('sos.countdown.seconds', { count });

  return (
    <ProgressRing
      value={left / SOS_TIMING.countdown}
      label={`${count} ${unit}`}
      size={isTall ? 226 : 136}
    >
      <Text variant={isTall ? 'giant' : 'hero'} allowFontScaling={false} className="-my-1">
        {count}
      </Text>
      <Text allowFontScaling={false}>{unit}</Text>
    </ProgressRing>
  );
}
