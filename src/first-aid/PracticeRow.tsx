import { router } from 'expo-router';
import Metronome from 'lucide-react-native/icons/metronome';
import { useTranslation } from 'react-i18next';
import { Row } from '@/ui';

export function PracticeRow() {
  const { t } = useTranslation();
  return (
    <Row
      icon={Metronome}
      title={t('firstAid.practice.link')}
      detail={t('firstAid.practice.linkDetail')}
      onPress={() => router.push('/first-aid/practice')}
    />
  );
}
