import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { IconTile, Section } from '@/ui';
import { useThread } from './queries';
import { ThreadCard } from './ThreadCard';

/** The patient's entry to their thread, on the Care tab. */
export function MyThreadSection({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  return (
    <Section title={t('chat.title')}>
      <ThreadCard
        thread={useThread(patientId).data}
        title={t('chat.messageTeam')}
        leading={<IconTile icon={MessageCircle} />}
        onPress={() => router.navigate('/care/chat')}
      />
    </Section>
  );
}
