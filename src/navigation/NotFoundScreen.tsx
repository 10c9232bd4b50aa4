import { Redirect, router, usePathname } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { EmptyState, Logo, Screen } from '@/ui';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const pathname = usePathname();
  // A group prefix remains when `RedirectToGroup` finds no such route for the user's role.
  if (pathname.startsWith('/(')) return <Redirect href="/" />;

  return (
    <Screen>
      <Logo />
      <EmptyState
        icon={Compass}
        title={t('errors.notFound.title')}
        message={t('errors.notFound.detail')}
        action={{ label: t('errors.notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
