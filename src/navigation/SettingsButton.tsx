import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui';

/** The gear in a home screen's header. */
export function SettingsButton() {
  const { t } = useTranslation();
  const open = () => router.push('/settings');
  return <IconButton icon={Settings} label={t('common.settings')} onPress={open} />;
}
