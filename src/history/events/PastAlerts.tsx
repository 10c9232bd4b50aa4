import type { Alert } from '@dilasa/core/alerts';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { ALERT_LOOKS, urgencyOf } from '@/alerts/look';
import { useResolvedAlerts } from '@/alerts/queries';
import { useAlertWording } from '@/alerts/wording';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { StandingPill } from '@/readings/StandingPill';
import { PagedRows, Row, Section, Text } from '@/ui';

export function PastAlerts({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useAlertWording();
  const now = useNow();
  const query = useResolvedAlerts(patientId);

  function renderRow(alert: Alert) {
    const { id, direction, severity, gain, takenAt, resolution } = alert;
    const outcome = t(`caregiver.resolutions.${resolution ?? 'by_staff'}`);
    return (
      <Row
        key={id}
        {...ALERT_LOOKS[urgencyOf(alert)]}
        title={wording.subject(alert)}
        detail={format.dayTime(takenAt, now)}
        trailing={direction && !gain && <StandingPill standing={{ direction, severity }} />}
      >
        <Text variant="detail" tone="ink">
          {(resolution === 'by_staff' && wording.seen(alert)) || outcome}
        </Text>
      </Row>
    );
  }

  return (
    <Section title={t('history.events.alerts')}>
      <PagedRows
        query={query}
        renderRow={renderRow}
        emptyRow={<Row icon={Archive} tone="muted" title={t('history.events.noAlerts')} />}
      />
    </Section>
  );
}
