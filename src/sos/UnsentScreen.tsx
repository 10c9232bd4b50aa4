import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAmbulanceNumber } from '@/api/programme';
import { showIfInBackground } from '@/notifications/background';
import { Button, CallAmbulanceButton, IconButton, Screen, ScreenHeader, Text } from '@/ui';
import { sendSos } from './actions';
import { CallMyPeople } from './CallMyPeople';
import { dropRequest } from './store';

/** The server could not be reached, and the dialler has been opened. */
export function UnsentScreen() {
  const { t } = useTranslation();
  const number = useAmbulanceNumber();
  const title = t('sos.unsent.title');
  const body = t('sos.unsent.message');

  // A phone does not let an app in the background open the dialler.
  useEffect(() => showIfInBackground({ id: 'unsent', title, body, href: '/' }), [title, body]);

  return (
    <Screen
      scheme="emergency"
      footer={
        <>
          <CallAmbulanceButton variant="onRed" size="large" />
          <Button variant="outline" label={t('sos.tryAgain')} onPress={sendSos} />
        </>
      }
    >
      <ScreenHeader
        eyebrow={t('sos.name')}
        title={title}
        action={<IconButton icon={X} label={t('common.close')} onPress={dropRequest} />}
      />
      <Text>{body}</Text>
      <View className="grow items-center justify-center">
        <Text variant={number.length > 5 ? 'hero' : 'giant'} selectable>
          {number}
        </Text>
        <Text className="text-center">{t('sos.unsent.dialYourself')}</Text>
      </View>
      <CallMyPeople />
    </Screen>
  );
}
