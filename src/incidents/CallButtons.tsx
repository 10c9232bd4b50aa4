import type { Contact } from '@dilasa/core/people';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shortName } from '@/i18n/names';
import { dial } from '@/platform/dialler';
import { Button } from '@/ui';

type Callable = Pick<Contact, 'name' | 'phone'>;

export function CallButtons({ people }: { people: readonly (Callable | null | undefined)[] }) {
  const { t } = useTranslation();
  const known = people.flatMap((person) => person ?? []);
  if (known.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-3">
      {known.map(({ name, phone }) => (
        <Button
          key={phone}
          variant="outline"
          icon={Phone}
          label={shortName(name)}
          accessibilityLabel={t('common.callPerson', { name })}
          className="min-w-[45%] max-w-full grow"
          onPress={() => void dial(phone)}
        />
      ))}
    </View>
  );
}
