import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';

/** The round mark of something done, or still to do. */
export function Tick({ done }: { done: boolean }) {
  return (
    <View
      className={`h-[30px] w-[30px] items-center justify-center rounded-full border-2 ${done ? 'border-good bg-good' : 'border-muted bg-transparent'}`}
    >
      {done && <Icon icon={Check} tone="onInk" size={18} />}
    </View>
  );
}
