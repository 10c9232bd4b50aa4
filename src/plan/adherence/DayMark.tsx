import type { DayReview } from '@dilasa/core/plan';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import { View } from 'react-native';
import { Icon } from '@/ui';
import { washClass } from '@/ui/theme/tones';

const LOOKS = {
  kept: { icon: Check, tone: 'good' },
  missed: { icon: Minus, tone: 'warning' },
  paused: { icon: Pause, tone: 'muted' },
} as const;

const SHAPES = {
  cell: { box: 'h-[26px] flex-1 rounded-lg', icon: 14 },
  disc: { box: 'h-8 w-8 rounded-full', icon: 18 },
};

interface DayMarkProps {
  verdict: DayReview['verdict'];
  shape: keyof typeof SHAPES;
}

export function DayMark({ verdict, shape }: DayMarkProps) {
  const { box, icon: size } = SHAPES[shape];
  if (verdict === 'free') return <View className={`border-2 border-line ${box}`} />;
  const { icon, tone } = LOOKS[verdict];
  return (
    <View className={`items-center justify-center ${box} ${washClass[tone]}`}>
      <Icon icon={icon} tone={tone} size={size} />
    </View>
  );
}
