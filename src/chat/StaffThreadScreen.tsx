import { router, useLocalSearchParams } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { isAccessDenied, PatientUnavailable } from '@/patients/PatientUnavailable';
import { IconButton, Screen, ScreenHeader, useWide } from '@/ui';
import { useThread } from './queries';
import { ThreadView } from './ThreadView';

function StaffThreadScreen({ origin }: { origin: 'inbox' | 'record' }) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const thread = useThread(id);
  const hasBack = !useWide() || origin === 'record';

  if (isAccessDenied(thread.error)) {
    return (
      <Screen wide>
        {hasBack && <ScreenHeader back title={t('chat.title')} />}
        <PatientUnavailable />
      </Screen>
    );
  }

  const recordButton = (
    <IconButton
      icon={HeartPulse}
      label={t('chat.openRecord')}
      onPress={() => router.navigate(`/patients/${id}`)}
    />
  );
  return (
    <ThreadView
      wide
      key={id}
      threadId={id}
      header={
        <ScreenHeader
          back={hasBack}
          eyebrow={t('chat.members')}
          title={thread.data?.patientName ?? t('chat.title')}
          action={origin === 'inbox' && recordButton}
        />
      }
    />
  );
}

export const InboxThreadScreen = () => <StaffThreadScreen origin="inbox" />;

export const RecordThreadScreen = () => <StaffThreadScreen origin="record" />;
