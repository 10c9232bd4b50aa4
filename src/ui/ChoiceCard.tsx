import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const chosen = {
  accent: 'border-accent bg-accent-wash',
  good: 'border-good bg-good-wash',
  warning: 'border-warning bg-warning-wash',
  critical: 'border-critical bg-critical-wash',
};

interface ChoiceCardProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  detail?: string;
  icon?: Glyph;
  tone?: keyof typeof chosen;
  /** `checkbox` where several cards can be chosen at once. */
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  /** Reduces the gap under `icon`, for a short window. */
  compact?: boolean;
}

export function ChoiceCard(props: ChoiceCardProps) {
  const {
    label,
    selected,
    detail,
    icon,
    compact,
    tone = 'accent',
    role = 'radio',
    ...control
  } = props;
  const ink = selected ? tone : 'ink';
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      className={`grow justify-between rounded-card ${compact ? 'gap-0.5' : 'gap-5'} ${selected ? `border-2 p-[13px] ${chosen[tone]}` : 'border border-line bg-card p-3.5'}`}
      {...control}
    >
      {icon && <Icon icon={icon} tone={ink} size={28} />}
      <View className={icon ? '' : 'pr-7'}>
        <Text variant="strong" tone={ink}>
          {label}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {selected && (
        <View className="absolute right-3 top-3.5">
          <Icon icon={CircleCheck} tone={tone} />
        </View>
      )}
    </Tappable>
  );
}
