import { useTranslation } from 'react-i18next';
import { CallAmbulanceButton, Sheet, Text } from '@/ui';
import { GetHelpButton } from './GetHelpButton';
import { LocationInvitation } from './LocationInvitation';
import { useWhoIsAlerted } from './use-who-is-alerted';

/** Answers a tap on SOS. It also serves someone who cannot keep a finger down. */
export function HoldHintSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const people = useWhoIsAlerted();
  return (
    <Sheet
      title={t('sos.hint.title')}
      onClose={onClose}
      footer={
        <>
          <GetHelpButton variant="danger" label={t('sos.hint.helpNow')} onPress={onClose} />
          <CallAmbulanceButton variant="outline" />
        </>
      }
    >
      <Text>{t('sos.hint.message', { people })}</Text>
      <LocationInvitation />
    </Sheet>
  );
}
