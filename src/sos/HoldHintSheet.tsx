import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallAmbulanceButton, Sheet, Text } from '@/ui';
import { beginSos } from './actions';
import { GetHelpButton } from './GetHelpButton';
import { HoldButton } from './HoldButton';
import { LocationInvitation } from './LocationInvitation';
import { useHold } from './use-hold';
import { useWhoIsAlerted } from './use-who-is-alerted';

/** Answers a tap on SOS. It also serves someone who cannot keep a finger down. */
export function HoldHintSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const people = useWhoIsAlerted();
  const hold = useHold(() => {
    beginSos('manual');
    onClose();
  });

  return (
    <Sheet
      title={t('sos.hint.title')}
      onClose={onClose}
      footer={
        <>
          <CallAmbulanceButton variant="outline" />
          {/* The sheet covers the tab bar's SOS button, so it repeats it at the same position. */}
          <View className="flex-row items-center gap-3">
            <GetHelpButton className="flex-1" label={t('sos.hint.helpNow')} onPress={onClose} />
            <HoldButton hold={hold} />
          </View>
        </>
      }
    >
      <Text>{t('sos.hint.message', { people })}</Text>
      <LocationInvitation />
    </Sheet>
  );
}
