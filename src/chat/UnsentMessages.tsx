import type { Message, NewMessage } from '@dilasa/core/chat';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsStalled, useOutbox, useUnsent } from '@/outbox/hooks';
import type { OutboxItem } from '@/outbox/item';
import { useRefusalText } from '@/outbox/use-refusal-text';
import { Text, TextLink } from '@/ui';
import { Bubble } from './Bubble';
import { useDraft } from './drafts';
import { messageKind } from './message-kind';
import { MessageStatus } from './MessageStatus';

function UnsentMessage({ item }: { item: OutboxItem<NewMessage> }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { threadId, text } = item.payload;
  const [draft, setDraft] = useDraft(threadId);
  const refusalText = useRefusalText(item);
  const hasFailed = useIsStalled() || refusalText !== undefined;

  function moveToDraft() {
    setDraft(`${text}\n${draft}`.trim());
    void outbox.discard(item);
  }

  return (
    <View className="pb-2">
      <Bubble isOwn>
        <Text selectable>{text}</Text>
        {hasFailed ? (
          <MessageStatus tone="critical" icon={CircleAlert} label={t('chat.failed')} />
        ) : (
          <MessageStatus icon={Clock} label={t('chat.sending')} />
        )}
      </Bubble>
      {hasFailed && (
        <View className="items-end pt-1">
          <Text variant="caption" className="text-right">
            {refusalText ?? t('chat.willRetry')}
          </Text>
          <View className="flex-row gap-4">
            <TextLink label={t('chat.edit')} onPress={moveToDraft} />
            <TextLink
              icon={RotateCw}
              label={t('common.retry')}
              onPress={() => void outbox.retry(item)}
            />
          </View>
        </View>
      )}
    </View>
  );
}

interface UnsentMessagesProps {
  threadId: string;
  /** A message whose acknowledgement was lost is both here and in the outbox. */
  sentMessages: readonly Message[];
}

/** The outbox items of one thread, oldest first. */
export function UnsentMessages({ threadId, sentMessages }: UnsentMessagesProps) {
  const items = useUnsent(messageKind).filter(
    ({ id, payload }) =>
      payload.threadId === threadId && !sentMessages.some((sent) => sent.id === id),
  );
  return (
    <View>
      {items.map((item) => (
        <UnsentMessage key={item.id} item={item} />
      ))}
    </View>
  );
}
