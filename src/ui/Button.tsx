import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useColors } from './theme/scheme';

const variants = {
  ink: { box: 'border-ink bg-ink', tone: 'onInk' },
  outline: { box: 'border-line bg-card', tone: 'ink' },
  danger: { box: 'border-sos bg-sos', tone: 'white' },
  dangerOutline: { box: 'border-line bg-card', tone: 'critical' },
  onRed: { box: 'border-white bg-white', tone: 'emergency' },
} as const;

const sizes = {
  small: { box: 'min-h-12 border px-4', text: 'label', icon: 18 },
  regular: { box: 'min-h-14 border px-4', text: 'strong', icon: 22 },
  large: { box: 'min-h-[72px] border-2 px-5', text: 'subheading', icon: 24 },
} as const;

/** At a larger font scale, labels wrap until a fixed footer hides the screen's content. */
const MAX_FONT_SCALE = 1.5;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: Glyph;
  /** Shows a spinner and ignores presses, so that nothing is sent twice. */
  busy?: boolean;
  disabled?: boolean;
  /** For a label that needs its context when heard alone, such as one of many "Call" buttons. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'ink',
  size = 'regular',
  icon,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const colors = useColors();
  const { box, tone } = variants[variant];
  const measures = sizes[size];
  return (
    <Tappable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2.5 rounded-full py-2 ${box} ${measures.box} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!busy && icon && <Icon icon={icon} tone={tone} size={measures.icon} />}
      <Text
        variant={measures.text}
        tone={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Tappable>
  );
}
