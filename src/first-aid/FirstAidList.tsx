import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/ui';
import { FIRST_AID_CARDS } from './cards';

export function FirstAidList() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {FIRST_AID_CARDS.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`firstAid.cards.${name}.title`)}
          detail={t(`firstAid.cards.${name}.detail`)}
          onPress={() => router.push(`/first-aid/${name}`)}
        />
      ))}
    </RowGroup>
  );
}
