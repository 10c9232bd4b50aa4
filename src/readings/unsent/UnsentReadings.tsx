import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { useIsStalled, useOutbox } from '@/outbox/hooks';
import { Banner, Row, RowGroup, Section } from '@/ui';
import { RefusedReading } from './RefusedReading';
import { useUnsentReadings } from './use-unsent-readings';

/** What the doctor has not received, and why. Draws nothing when all is sent. */
export function UnsentReadings() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { refused, waiting, streamCount } = useUnsentReadings();
  const sendNow = useMutation({ mutationFn: useOutbox().flush });

  const stalledStream = useIsStalled() ? streamCount : 0;
  const count = waiting.length + stalledStream;
  if (count + refused.length === 0) return null;

  return (
    <Section title={t('readings.unsent.title')}>
      {count > 0 && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t('readings.unsent.waiting', { count })}
          message={t('readings.unsent.waitingDetail')}
          action={{
            label: t('readings.unsent.sendNow'),
            busy: sendNow.isPending,
            onPress: sendNow.mutate,
          }}
        />
      )}
      <RowGroup>
        {refused.map((reading) => (
          <RefusedReading key={reading.item.id} {...reading} />
        ))}
        {waiting.map(({ item, title, icon }) => (
          <Row key={item.id} icon={icon} title={title} detail={format.dayTime(item.at, now)} />
        ))}
        {stalledStream > 0 && (
          <Row icon={Watch} title={t('readings.unsent.stream', { count: stalledStream })} />
        )}
      </RowGroup>
    </Section>
  );
}
