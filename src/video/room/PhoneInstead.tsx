import { formatPhone } from '@dilasa/core/input';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dial } from '@/platform/dialler';
import { Button, Text } from '@/ui';

/** The number is shown too, since a computer cannot dial it. */
export function PhoneInstead({ phone }: { phone: string }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <Button
        variant="outline"
        icon={Phone}
        label={t('video.byPhone')}
        onPress={() => dial(phone)}
      />
      <Text variant="detail" selectable className="text-center">
        {formatPhone(phone)}
      </Text>
    </View>
  );
}
