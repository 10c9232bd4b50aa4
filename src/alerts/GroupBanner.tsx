import { View } from 'react-native';
import { MissedItems } from '@/escalations/MissedItems';
import { Icon, Text } from '@/ui';
import { GroupActions, type GroupActionsProps } from './GroupActions';
import { ALERT_LOOKS, getBannerClass, urgencyOfGroup } from './look';
import { useAlertWording } from './wording';

/** A group on its patient's page. */
export function GroupBanner({ group, onResolve }: GroupActionsProps) {
  const wording = useAlertWording();
  const { tone, icon } = ALERT_LOOKS[urgencyOfGroup(group)];
  const summary = wording.summary(group);
  const worst = wording.worst(group);
  const seen = wording.seen(group.latest);

  return (
    <View
      role="group"
      aria-label={summary}
      className={`flex-row flex-wrap items-center gap-3 rounded-card border p-4 ${getBannerClass(group)}`}
    >
      <View className="shrink grow-[99] basis-72 flex-row gap-3">
        <Icon icon={icon} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" tone={tone}>
            {summary}
          </Text>
          {group.latest.kind === 'missed_adherence' && <MissedItems alert={group.latest} />}
          <Text variant="detail" tone="ink">
            {wording.facts(group)}
          </Text>
          {worst && <Text variant="label">{worst}</Text>}
          {seen && <Text variant="detail">{seen}</Text>}
        </View>
      </View>
      <GroupActions group={group} onResolve={onResolve} />
    </View>
  );
}
