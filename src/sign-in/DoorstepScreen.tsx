import Languages from 'lucide-react-native/icons/languages';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/i18n/format';
import { setLanguage } from '@/preferences/store';
import { languageNames } from '@/settings/language-names';
import { Button, CallAmbulanceButton, Logo, Screen } from '@/ui';

/** A screen for someone not yet let in. They can always switch language and call the ambulance. */
export function DoorstepScreen({ children }: PropsWithChildren) {
  const otherLanguage = useLanguage() === 'en' ? 'hi' : 'en';
  return (
    <Screen>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Logo />
        <Button
          variant="outline"
          size="small"
          icon={Languages}
          label={languageNames[otherLanguage]}
          onPress={() => setLanguage(otherLanguage)}
        />
      </View>
      <View className="grow justify-center gap-3">{children}</View>
      <CallAmbulanceButton />
    </Screen>
  );
}
