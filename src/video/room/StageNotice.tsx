import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Avatar, Button, Text } from '@/ui';
import type { Call } from './call';
import { PhoneInstead } from './PhoneInstead';
import type { CallState } from './state';

/** Stands in place of the other person's picture, and says why there is none. */
export function StageNotice({ call, phase }: { call: Call; phase: CallState['phase'] }) {
  const { t } = useTranslation();
  const { name, phone } = call.other;
  const isStalled = phase === 'stalled';
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center p-4">
      <View className="w-full max-w-xs gap-3">
        <View role={isStalled ? 'alert' : 'status'} className="items-center gap-1.5 pb-1">
          {!isStalled && <Avatar name={name} size="large" />}
          <Text variant="subheading" className="pt-1.5 text-center">
            {t(`video.phase.${phase}.title`, { name })}
          </Text>
          <Text tone="muted" className="text-center">
            {t(`video.phase.${phase}.detail`)}
          </Text>
        </View>
        {isStalled && <Button label={t('video.tryAgain')} onPress={call.join} />}
        {(isStalled || phase === 'waiting') && <PhoneInstead phone={phone} />}
      </View>
    </ScrollView>
  );
}
