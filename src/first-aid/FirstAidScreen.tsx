import { useTranslation } from 'react-i18next';
import { CallAmbulanceButton, Screen, ScreenHeader } from '@/ui';
import { CprCard } from './CprCard';
import { FirstAidList } from './FirstAidList';

export function FirstAidScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      urgent
      header={<ScreenHeader back eyebrow={t('firstAid.eyebrow')} title={t('firstAid.title')} />}
      footer={<CallAmbulanceButton variant="danger" />}
    >
      <CprCard />
      <FirstAidList />
    </Screen>
  );
}
