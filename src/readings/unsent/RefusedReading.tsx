import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { useOutbox } from '@/outbox/hooks';
import { useRefusalText } from '@/outbox/use-refusal-text';
import { Banner, Button, Row, Sheet, Text } from '@/ui';
import type { UnsentReading } from './use-unsent-readings';

/** A reading that the server refused. It stays until the patient sends it again or removes it. */
export function RefusedReading({ item, title }: UnsentReading) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const reason = useRefusalText(item);
  const takenAt = useFormat().dayTime(item.at, useNow());
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Row
        icon={CircleAlert}
        tone="critical"
        title={title}
        detail={takenAt}
        onPress={() => setOpen(true)}
      >
        <Text variant="detail" tone="critical">
          {`${t('readings.unsent.refusedTitle')}: ${reason}`}
        </Text>
      </Row>
      <Sheet
        visible={isOpen}
        title={title}
        onClose={() => setOpen(false)}
        footer={
          <>
            <Button label={t('common.retry')} onPress={() => void outbox.retry(item)} />
            <Button
              variant="dangerOutline"
              label={t('common.remove')}
              onPress={() => void outbox.discard(item)}
            />
          </>
        }
      >
        <Banner
          tone="critical"
          icon={CircleAlert}
          title={t('readings.unsent.refusedTitle')}
          message={reason}
        />
        <Text>{t('readings.unsent.refusedDetail')}</Text>
      </Sheet>
    </>
  );
}
