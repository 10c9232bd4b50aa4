import { reviewRecentDays, tally, type Plan, type PlanItem } from '@dilasa/core/plan';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/api/clock';
import { Row, Text } from '@/ui';
import { ITEM_ICONS } from '../icons';
import { detailOf, titleOf } from '../wording';

interface ItemRowProps {
  plan: Plan;
  item: PlanItem;
  onPress?: () => void;
}

/** An item as the care team sees it, with how often it has been done. */
export function ItemRow({ plan, item, onPress }: ItemRowProps) {
  const { t } = useTranslation();
  const { kept, due } = tally(reviewRecentDays({ ...plan, items: [item] }, useToday()));
  const record = due > 0 && t('plan.record', { done: kept, count: due });

  return (
    <Row
      icon={ITEM_ICONS[item.kind]}
      title={titleOf(t, item)}
      detail={detailOf(t, item)}
      onPress={onPress}
    >
      <Text variant="detail" tone="ink">
        {[t(`plan.frequencies.${item.frequency}`), record].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}
