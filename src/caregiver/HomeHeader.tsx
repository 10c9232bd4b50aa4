import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { SettingsButton } from '@/navigation/SettingsButton';
import { ScreenHeader } from '@/ui';

export function HomeHeader({ title }: { title: string }) {
  const today = useFormat().weekdayDate(useNow());
  return <ScreenHeader eyebrow={today} title={title} action={<SettingsButton />} />;
}
