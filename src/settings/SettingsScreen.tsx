import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '@/session/store';
import { Logo, RowGroup, Screen, ScreenHeader, Section, Text } from '@/ui';
import { LanguageChoice } from './LanguageChoice';
import { PermissionRow } from './PermissionRow';
import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';
import { ThemeChoice } from './ThemeChoice';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  return (
    <Screen
      header={
        <ScreenHeader back eyebrow={t(`common.roles.${role}`)} title={t('common.settings')} />
      }
    >
      <ProfileCard />
      <LanguageChoice />
      <ThemeChoice />
      <Section title={t('settings.permissions.title')}>
        <RowGroup>
          <PermissionRow name="notifications" />
          <PermissionRow name="location" />
        </RowGroup>
      </Section>
      <SignOutButton />
      <View className="items-center gap-1 pt-5">
        <Logo />
        <Text variant="caption">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </Screen>
  );
}
