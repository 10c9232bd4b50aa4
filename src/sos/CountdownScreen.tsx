import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showIfInBackground } from '@/notifications/background';
import { useRinging } from '@/notifications/use-ringing';
import { Button, Screen, Text, useLargeText } from '@/ui';
import { cancelSos, sendSos } from './actions';
import { CountdownRing } from './CountdownRing';
import type { SosRequest } from './store';
import { useWhoIsAlerted } from './use-who-is-alerted';

/** Asks the patient about a fall or an erratic heart rate. */
export function CountdownScreen({ request }: { request: SosRequest }) {
  const { t } = useTranslation();
  const { id, trigger, deadline, phase } = request;
  const title = t('sos.countdown.title');
  const body = t('sos.countdown.message', { people: useWhoIsAlerted() });
  const isLargeText = useLargeText();
  const ring = <CountdownRing deadline={phase === 'sending' ? 0 : deadline} />;

  useRinging(phase === 'counting');
  useEffect(() => showIfInBackground({ id, title, body, href: '/' }), [id, title, body]);

  return (
    <Screen
      scheme="emergency"
      footer={
        <>
          <Button
            size="large"
            label={t('sos.countdown.fine')}
            busy={phase === 'cancelling'}
            onPress={cancelSos}
          />
          <Button
            variant="outline"
            size="large"
            label={t('sos.countdown.sendHelp')}
            busy={phase === 'sending'}
            onPress={sendSos}
          />
        </>
      }
    >
      <View className="grow items-center justify-around gap-4">
        <View className="items-center gap-2.5">
          <Text variant="eyebrow" tone="white">
            {t(`incidents.cause.${trigger}`)}
          </Text>
          <Text variant="hero" role="heading" className="text-center">
            {title}
          </Text>
          {/* Large text would push the ring below the fold, so it goes before the message. */}
          {isLargeText && ring}
          <Text variant="lead" aria-live="polite" className="text-center">
            {phase === 'sending' || phase === 'cancelling' ? t(`sos.${phase}`) : body}
          </Text>
        </View>
        {!isLargeText && ring}
      </View>
    </Screen>
  );
}
