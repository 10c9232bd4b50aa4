import { languages } from '@dilasa/core/people';
import { useTranslation } from 'react-i18next';
import { setLanguage, usePreferences } from '@/preferences/store';
import { ChoiceCards, Section, Text } from '@/ui';
import { languageNames } from './language-names';

const options = languages.map((value) => ({ value, label: languageNames[value] }));

export function LanguageChoice() {
  const { t } = useTranslation();
  const language = usePreferences((preferences) => preferences.language);
  const title = t('settings.language');
  return (
    <Section title={title}>
      <ChoiceCards label={title} options={options} value={language} onChange={setLanguage} />
      <Text variant="detail">{t('settings.languageDetail')}</Text>
    </Section>
  );
}
