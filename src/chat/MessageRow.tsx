import type { Message } from '@dilasa/core/chat';
import { dayOf, type Day } from '@dilasa/core/time';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { useUser } from '@/session/store';
import { Text } from '@/ui';
import { Bubble } from './Bubble';
import { MessageStatus } from './MessageStatus';

interface MessageRowProps {
  message: Message;
  /** The message shown above this one. Its day and sender are not repeated. */
  previous: Message | undefined;
  today: Day;
}

export const MessageRow = memo(function MessageRow({ message, previous, today }: MessageRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { sender, text, sentAt } = message;
  const isOwn = sender.id === useUser().id;
  const showsDay = !previous || dayOf(previous.sentAt) !== dayOf(sentAt);
  const showsSender = !isOwn && (showsDay || previous.sender.id !== sender.id);
  const time = format.time(sentAt);

  return (
    <View className="pb-2">
      {showsDay && (
        <Text variant="eyebrow" className="py-3 text-center">
          {format.day(sentAt, today)}
        </Text>
      )}
      <Bubble isOwn={isOwn}>
        {showsSender && (
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="label" tone="accent" className="shrink">
              {sender.name}
            </Text>
            <Text variant="caption">{t(`common.roles.${sender.role}`)}</Text>
          </View>
        )}
        <Text selectable>{text}</Text>
        {isOwn ? (
          <MessageStatus icon={Check} label={t('chat.sent', { time })} />
        ) : (
          <MessageStatus label={time} />
        )}
      </Bubble>
    </View>
  );
});
