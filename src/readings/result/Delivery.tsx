import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useFormat } from '@/i18n/format';
import { useIsStalled, useUnsentItem } from '@/outbox/hooks';
import { useRefusalText } from '@/outbox/use-refusal-text';
import { Row, Tick, useColors } from '@/ui';
import { useOwnRecord } from '../own-record';
import { useReceipts } from '../receipts';

/** Follows one outbox item, and names only those whom the server says it notified. */
export function Delivery({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const unsent = useUnsentItem(itemId);
  const reason = useRefusalText(unsent);
  const isStalled = useIsStalled();
  const receipt = useReceipts((receipts) => receipts[itemId]);
  const { data: patient } = useOwnRecord();

  if (reason) {
    return (
      <Row
        icon={CircleAlert}
        tone="critical"
        title={t('readings.delivery.refused')}
        detail={reason}
      />
    );
  }
  if (unsent) {
    return (
      <Row
        icon={CloudOff}
        tone="warning"
        leading={isStalled ? undefined : <ActivityIndicator aria-hidden color={colors.accent} />}
        title={t(`readings.delivery.${isStalled ? 'waiting' : 'sending'}`)}
        detail={t('readings.delivery.notReceived')}
      />
    );
  }

  const told = [patient?.cardiologist, patient?.careManager, patient?.caregiver].flatMap(
    (person) => (person && receipt?.notifiedIds.includes(person.id) ? [person] : []),
  );
  return (
    <Row
      leading={<Tick done />}
      title={
        told.length > 0
          ? t('readings.delivery.sentTo', { names: format.names(told) })
          : t('readings.delivery.recorded')
      }
      detail={receipt && format.time(receipt.sentAt)}
    />
  );
}
