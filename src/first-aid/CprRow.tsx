import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { Row } from '@/ui';

export function CprRow({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={HeartPulse}
      tone="critical"
      title={title}
      detail={t('firstAid.cpr.detail')}
      onPress={() => router.push('/first-aid/cpr')}
    />
  );
}
