import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Icon, Tappable, Text } from '@/ui';
import type { GroupActionsProps } from './GroupActions';
import { GroupBanner } from './GroupBanner';
import { ALERT_LOOKS, getBannerClass, urgencyOfGroup } from './look';
import { useAlertWording } from './wording';

/** A group's summary, which expands to its `GroupBanner` when pressed. */
export function CollapsedGroupBanner({ group, onResolve }: GroupActionsProps) {
  const wording = useAlertWording();
  const [isExpanded, setExpanded] = useState(false);
  const { tone, icon } = ALERT_LOOKS[urgencyOfGroup(group)];

  if (isExpanded) return <GroupBanner group={group} onResolve={onResolve} />;
  return (
    <Tappable
      aria-expanded={false}
      onPress={() => setExpanded(true)}
      className={`min-h-12 flex-row items-center gap-3 rounded-card border px-4 py-2 ${getBannerClass(group)}`}
    >
      <Icon icon={icon} tone={tone} />
      <Text variant="label" tone={tone} className="flex-1">
        {wording.summary(group)}
      </Text>
      <Icon icon={ChevronDown} tone={tone} />
    </Tappable>
  );
}
