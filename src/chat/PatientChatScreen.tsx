import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '@/session/store';
import { GetHelpButton } from '@/sos/GetHelpButton';
import { ScreenHeader, Text } from '@/ui';
import { ThreadView } from './ThreadView';

export function PatientChatScreen() {
  const { t } = useTranslation();
  return (
    <ThreadView
      threadId={useUser().id}
      header={
        <>
          <ScreenHeader back title={t('care.team')} />
          {/* The keyboard covers the tab bar's SOS button, so the header has its own. */}
          <View className="flex-row items-center gap-2 rounded-card bg-warning-wash py-2 pl-4 pr-2">
            <Text variant="label" tone="warning" maxFontSizeMultiplier={1.4} className="flex-1">
              {t('chat.notForEmergencies')}
            </Text>
            <GetHelpButton size="small" label={t('chat.getHelp')} className="max-w-[55%]" />
          </View>
        </>
      }
    />
  );
}
