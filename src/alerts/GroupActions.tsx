import { reviewsAlerts, type AlertGroup } from '@dilasa/core/alerts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText } from '@/i18n/problems';
import { useUser } from '@/session/store';
import { Button, showToast } from '@/ui';
import { useIsAcknowledging, useSettleGroup } from './queries';

const FIT = { size: 'small', className: 'max-w-full grow' } as const;

export interface GroupActionsProps {
  group: AlertGroup;
  onResolve: (group: AlertGroup) => void;
}

/** What the signed-in staff member may do about a group. */
export function GroupActions({ group, onResolve }: GroupActionsProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const mayResolve = reviewsAlerts(useUser().role);
  const acknowledge = useSettleGroup('acknowledge', (error) =>
    showToast(errorText(error), 'failed'),
  );
  const isAcknowledging = useIsAcknowledging();
  const { incidentId } = group.latest;

  return (
    <View className="max-w-full grow flex-row flex-wrap gap-2">
      {incidentId && (
        <Button
          {...FIT}
          variant="danger"
          label={t('alerts.openIncident')}
          onPress={() => router.push(`/incidents/${incidentId}`)}
        />
      )}
      {group.waitingCount > 0 && (
        <Button
          {...FIT}
          variant={incidentId ? 'outline' : 'ink'}
          label={t('alerts.acknowledge', { count: group.waitingCount })}
          busy={acknowledge.isPending}
          disabled={isAcknowledging && !acknowledge.isPending}
          onPress={() => acknowledge.mutate(group)}
        />
      )}
      {mayResolve && !incidentId && (
        <Button
          {...FIT}
          variant="outline"
          label={t('alerts.resolve')}
          onPress={() => onResolve(group)}
        />
      )}
    </View>
  );
}
