import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useAmbulanceNumber } from '@/api/programme';
import {
  Banner,
  CallAmbulanceButton,
  NumberedSteps,
  Picture,
  Points,
  Screen,
  ScreenHeader,
} from '@/ui';
import { FIRST_AID_CARDS } from './cards';
import { CprCard } from './CprCard';
import { FirstAidScreen } from './FirstAidScreen';

export function FirstAidCardScreen({ name }: { name: string }) {
  const { t } = useTranslation();
  const ambulance = useAmbulanceNumber();
  const card = FIRST_AID_CARDS.find((each) => each.name === name);
  if (!card) return <FirstAidScreen />;
  const words = t(`firstAid.cards.${card.name}`, { ambulance, returnObjects: true });

  return (
    <Screen
      urgent
      header={<ScreenHeader back eyebrow={t('firstAid.title')} title={words.title} />}
      footer={<CallAmbulanceButton variant="danger" />}
    >
      <NumberedSteps steps={words.steps} />
      <Banner tone="warning" icon={TriangleAlert} title={t('firstAid.takeCare')}>
        <Points points={words.warnings} />
      </Banner>
      <CprCard />
      <Picture source={card.picture} className="rounded-card" />
    </Screen>
  );
}
