import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '@dilasa/core/time';
import { Icon } from './Icon';
import { Rise } from './Rise';
import { Text } from './Text';
import { hideToast, useToast } from './toast';

const SHOWN_FOR = 4 * SECOND;
const ABOVE_TAB_BAR = 104;

export function ToastHost() {
  const { toast } = useToast();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      className="pointer-events-none absolute left-0 right-0 items-center px-gutter"
      style={{ bottom: bottom + ABOVE_TAB_BAR }}
    >
      {toast && (
        <Rise key={toast.message}>
          <View className="max-w-column flex-row items-center gap-2.5 rounded-sheet bg-ink px-5 py-3.5">
            <Icon icon={toast.kind === 'done' ? CircleCheck : CircleAlert} tone="onInk" />
            <Text variant="label" tone="onInk" className="shrink">
              {toast.message}
            </Text>
          </View>
        </Rise>
      )}
    </View>
  );
}
