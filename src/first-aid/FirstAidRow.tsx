import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/ui';
import type { FirstAidCard } from './cards';

export function FirstAidRow({ card: { name, icon } }: { card: FirstAidCard }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={icon}
      title={t(`firstAid.cards.${name}.title`)}
      detail={t(`firstAid.cards.${name}.detail`)}
      onPress={() => router.push(`/first-aid/${name}`)}
    />
  );
}
