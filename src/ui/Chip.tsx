import { Badge } from './Badge';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface ChipProps extends Pick<TappableProps, 'onLayout'> {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: Glyph;
  badge?: number;
}

export function Chip({ label, selected, icon, badge, ...control }: ChipProps) {
  const tone = selected ? 'onInk' : 'ink';
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-2 rounded-full border px-[18px] py-1 ${selected ? 'border-ink bg-ink' : 'border-line bg-card'}`}
      {...control}
    >
      {icon && <Icon icon={icon} tone={tone} size={18} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
      <Badge count={badge} />
    </Tappable>
  );
}
