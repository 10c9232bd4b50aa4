import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';

const variants = {
  outline: { box: 'border-line bg-card', tone: 'ink' },
  ink: { box: 'border-ink bg-ink', tone: 'onInk' },
  danger: { box: 'border-sos bg-sos', tone: 'white' },
  plain: { box: 'border-transparent bg-transparent', tone: 'ink' },
} as const;

interface IconButtonProps {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  disabled?: boolean;
}

export function IconButton({ icon, label, variant = 'outline', ...control }: IconButtonProps) {
  const { box, tone } = variants[variant];
  return (
    <Tappable
      aria-label={label}
      className={`h-12 w-12 items-center justify-center rounded-full border ${box} ${control.disabled ? 'opacity-40' : ''}`}
      {...control}
    >
      <Icon icon={icon} tone={tone} />
    </Tappable>
  );
}
