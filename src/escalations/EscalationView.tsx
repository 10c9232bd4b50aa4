import type { EscalationDetail } from '@dilasa/core/escalations';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { Avatar, Row, RowGroup, Section, Text } from '@/ui';
import { EscalationFacts } from './EscalationFacts';

/** An escalation with its notes. Children stand between the two. */
export function EscalationView({
  escalation,
  children,
}: PropsWithChildren<{ escalation: EscalationDetail }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { notified, notes } = escalation;

  return (
    <>
      <EscalationFacts escalation={escalation}>
        <Text variant="detail">
          {notified.length > 0
            ? t('escalations.sentTo', { names: format.names(notified) })
            : t('escalations.notSent')}
        </Text>
      </EscalationFacts>
      {children}
      <Section title={t('escalations.notes.title')}>
        {notes.length > 0 && (
          <RowGroup>
            {notes.map(({ id, text, at, by }) => (
              <Row
                key={id}
                icon={CheckCheck}
                leading={by ? <Avatar name={by.name} /> : undefined}
                title={by?.name ?? t('common.appName')}
                detail={format.dayTime(at, now)}
              >
                <Text selectable>{by ? text : t('escalations.notes.lateTicks')}</Text>
              </Row>
            ))}
          </RowGroup>
        )}
        {notes.length === 0 && <Text tone="muted">{t('escalations.notes.none')}</Text>}
      </Section>
    </>
  );
}
