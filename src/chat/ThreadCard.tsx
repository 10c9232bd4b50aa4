import type { Message, Thread } from '@dilasa/core/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { useIsStalled, useUnsent } from '@/outbox/hooks';
import { useUser } from '@/session/store';
import { Badge, Card, Row, Text } from '@/ui';
import { messageKind } from './message-kind';

interface ThreadCardProps {
  /** Undefined until it has loaded. The card opens the thread regardless. */
  thread: Thread | undefined;
  title: string;
  leading: ReactNode;
  selected?: boolean;
  onPress: () => void;
}

/** A thread's last message, its age and the unread count. */
export function ThreadCard({ thread, title, leading, selected, onPress }: ThreadCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const userId = useUser().id;
  const { id, lastMessage, unread = 0 } = thread ?? {};
  const isStalled = useIsStalled();
  const hasFailedMessage = useUnsent(messageKind).some(
    ({ payload, refusal }) => payload.threadId === id && (isStalled || refusal),
  );

  function formatPreview({ sender, text }: Message) {
    const name = sender.id === userId ? t('chat.you') : format.shortName(sender.name);
    return `${name}: ${text.replace(/\s+/g, ' ')}`;
  }

  const preview = lastMessage ? formatPreview(lastMessage) : t('chat.invitation');
  const failure = hasFailedMessage && t('chat.hasFailedMessage');
  const spokenParts = [title, unread > 0 && t('chat.unread', { count: unread }), failure, preview];

  return (
    <Card
      flush
      selected={selected}
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row
        leading={leading}
        title={title}
        trailing={
          lastMessage && (
            <View className="items-end gap-1">
              <Text variant="caption" maxFontSizeMultiplier={1.3}>
                {format.age(lastMessage.sentAt, now)}
              </Text>
              <Badge count={unread} />
            </View>
          )
        }
      >
        <Text variant="detail" tone={unread > 0 ? 'ink' : 'muted'} numberOfLines={2}>
          {preview}
        </Text>
        {failure ? (
          <Text variant="label" tone="critical">
            {failure}
          </Text>
        ) : null}
      </Row>
    </Card>
  );
}
