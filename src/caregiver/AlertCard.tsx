import type { Alert } from '@dilasa/core/alerts';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAlertWording } from '@/alerts/wording';
import { Card, Text } from '@/ui';

interface AlertCardProps extends PropsWithChildren {
  alert: Alert;
  /** Given when the caregiver looks after more than one person. */
  patientName?: string;
  pill: ReactNode;
  /** What the care team has done about it. */
  outcome: string;
}

export function AlertCard({ alert, patientName, pill, outcome, children }: AlertCardProps) {
  const { t } = useTranslation();
  const wording = useAlertWording();
  const subject = wording.subject(alert, 'name');
  return (
    <Card className="gap-1.5" accessibilityLabel={subject}>
      {patientName && <Text variant="eyebrow">{patientName}</Text>}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="strong" className="shrink">
          {subject}
        </Text>
        {pill}
      </View>
      <Text variant="detail">
        {t('caregiver.outcome', { when: wording.when(alert.takenAt), outcome })}
      </Text>
      {children}
    </Card>
  );
}
