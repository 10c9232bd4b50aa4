import { check } from '@dilasa/core/api';
import { MAX_MESSAGE_LENGTH, newMessageSchema } from '@dilasa/core/chat';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOutbox } from '@/outbox/hooks';
import { IconButton, showToast, useWide } from '@/ui';
import { FieldError } from '@/ui/form/FieldError';
import { boxClass } from '@/ui/form/FieldFrame';
import { Input } from '@/ui/form/Input';
import { useDraft } from './drafts';
import { submitOnEnter } from './enter-key';
import { messageKind } from './message-kind';

export function Composer({ threadId, onSend }: { threadId: string; onSend?: () => void }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isWide = useWide();
  const [draft, setDraft] = useDraft(threadId);
  const [isFocused, setIsFocused] = useState(false);

  const parsed = check(newMessageSchema, { threadId, text: draft });
  const isTooLong = !parsed.ok && parsed.fields.text === 'too_long';
  const error = isTooLong ? t('chat.tooLong', { max: MAX_MESSAGE_LENGTH }) : undefined;

  async function sendDraft() {
    if (!parsed.ok) return;
    // Cleared before the storage write, so that a double tap cannot queue the draft twice.
    setDraft('');
    try {
      await outbox.add(messageKind, parsed.value);
      onSend?.();
    } catch {
      setDraft(draft);
      showToast(t('errors.call.unexpected'), 'failed');
    }
  }

  return (
    <View className="gap-1.5">
      <FieldError error={error} />
      <View className="flex-row items-end gap-2">
        <View className={`flex-1 rounded-3xl ${boxClass(error, isFocused)}`}>
          <Input
            multiline
            label={t('chat.write')}
            placeholder={t('chat.write')}
            value={draft}
            error={error}
            onChange={setDraft}
            onFocusChange={setIsFocused}
            onKeyPress={isWide ? submitOnEnter(sendDraft) : undefined}
            className="max-h-32 min-h-11 py-2.5 web:[field-sizing:content]"
          />
        </View>
        <IconButton
          variant="ink"
          icon={SendHorizontal}
          label={t('chat.send')}
          disabled={!parsed.ok}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}
