import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Banner, Button, IconButton, Screen, ScreenHeader, Text } from '@/ui';
import { cancelSos, sendSos } from './actions';
import { CallMyPeople } from './CallMyPeople';
import { dropRequest, isHeldByServer, useSos } from './store';
import { useWhoIsAlerted } from './use-who-is-alerted';

/** "I'm OK" or Cancel did not reach the server, which may still raise the SOS. */
export function UncancelledScreen() {
  const { t } = useTranslation();
  const people = useWhoIsAlerted();
  const isHeld = useSos(isHeldByServer);
  return (
    <Screen
      footer={
        <>
          <Button size="large" label={t('sos.uncancelled.retry')} onPress={cancelSos} />
          <Button variant="dangerOutline" label={t('sos.countdown.sendHelp')} onPress={sendSos} />
        </>
      }
    >
      <ScreenHeader
        eyebrow={t('sos.name')}
        title={t('sos.uncancelled.title')}
        action={<IconButton icon={X} label={t('common.close')} onPress={dropRequest} />}
      />
      <Banner
        urgent
        tone="warning"
        icon={CloudOff}
        title={t('sos.uncancelled.risk', { people })}
        message={t(isHeld ? 'sos.uncancelled.held' : 'sos.uncancelled.unknown')}
      />
      <Text>{t('sos.uncancelled.advice')}</Text>
      <CallMyPeople />
    </Screen>
  );
}
