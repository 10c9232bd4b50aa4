import type { AlertGroup } from '@dilasa/core/alerts';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, ConfirmSheet, Row, Text } from '@/ui';
import { useSettleGroup } from './queries';
import { useAlertWording } from './wording';

export function ResolveSheet({ group, onClose }: { group: AlertGroup; onClose: () => void }) {
  const { t } = useTranslation();
  const wording = useAlertWording();
  const resolve = useSettleGroup('resolve');
  const { count, patientName } = group;

  return (
    <ConfirmSheet
      title={t('alerts.resolveTitle', { count })}
      message={t('alerts.resolveDetail')}
      confirmLabel={t('alerts.resolve')}
      busy={resolve.isPending}
      error={resolve.error}
      onConfirm={() => resolve.mutate(group, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Card flush>
        <Row
          leading={<Avatar name={patientName} />}
          title={patientName}
          detail={wording.summary(group)}
        >
          <Text variant="detail">{wording.facts(group)}</Text>
        </Row>
      </Card>
    </ConfirmSheet>
  );
}
