import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { Card, Points, Text } from '@/ui';

export function Goals({ goals }: { goals: readonly string[] }) {
  const { t } = useTranslation();
  return (
    <Card>
      {goals.length > 0 ? (
        <Points points={goals} icon={Target} tone="accent" />
      ) : (
        <Text tone="muted">{t('plan.goals.none')}</Text>
      )}
    </Card>
  );
}
