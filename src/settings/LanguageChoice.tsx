import { useTranslation } from 'react-i18next';
import { setLanguage, usePreferences } from '@/preferences/store';
import { ChoiceCards, Section, Text } from '@/ui';
import { languageOptions } from './language-names';

export function LanguageChoice() {
  const { t } = useTranslation();
  const language = usePreferences((preferences) => preferences.language);
  const title = t('settings.language');
  return (
    <Section title={title}>
      <ChoiceCards
        label={title}
        options={languageOptions}
        value={language}
        onChange={setLanguage}
      />
      <Text variant="detail">{t('settings.languageDetail')}</Text>
    </Section>
  );
}
