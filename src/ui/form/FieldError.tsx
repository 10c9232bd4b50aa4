import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../use-announcement';

export function FieldError({ error }: { error?: string }) {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <View role="alert" aria-live="assertive" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} tone="critical" size={17} />
      </View>
      <Text variant="label" tone="critical" className="flex-1">
        {error}
      </Text>
    </View>
  );
}
