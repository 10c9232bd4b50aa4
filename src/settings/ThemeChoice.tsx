import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { setTheme, themes, usePreferences } from '@/preferences/store';
import { ChoiceCards, Section } from '@/ui';

const icons = { system: SunMoon, light: Sun, dark: Moon };

export function ThemeChoice() {
  const { t } = useTranslation();
  const theme = usePreferences((preferences) => preferences.theme);
  const title = t('settings.appearance');
  const options = themes.map((value) => ({
    value,
    label: t(`settings.themes.${value}`),
    icon: icons[value],
  }));
  return (
    <Section title={title}>
      <ChoiceCards columns={3} label={title} options={options} value={theme} onChange={setTheme} />
    </Section>
  );
}
