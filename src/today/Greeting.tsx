import { programmeDay } from '@dilasa/core/patients';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { partOfDay, useFormat } from '@/i18n/format';
import { SettingsButton } from '@/navigation/SettingsButton';
import { useUser } from '@/session/store';
import { ScreenHeader } from '@/ui';

export function Greeting({ enrolledAt }: { enrolledAt: string | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const name = format.shortName(useUser().name);
  const day = enrolledAt && t('today.programmeDay', { day: programmeDay(enrolledAt, now) });

  return (
    <ScreenHeader
      eyebrow={[format.weekdayDate(now), day].filter(Boolean).join(' · ')}
      title={t(`today.greeting.${partOfDay(now)}`, { name })}
      action={<SettingsButton />}
    />
  );
}
