import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { Card, Row } from '@/ui';

export function CprCard() {
  const { t } = useTranslation();
  return (
    <Card flush>
      <Row
        icon={HeartPulse}
        tone="critical"
        title={t('firstAid.cpr.title')}
        detail={t('firstAid.cpr.detail')}
        onPress={() => router.push('/first-aid/cpr')}
      />
    </Card>
  );
}
