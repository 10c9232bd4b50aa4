import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import type { TextTone } from './theme/tones';

export interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: Glyph;
  tone?: TextTone;
  accessibilityLabel?: string;
  className?: string;
}

/** A quiet action in words, with a full-size target around it. */
export function TextLink({
  label,
  onPress,
  icon,
  tone = 'accent',
  accessibilityLabel = label,
  className = '',
}: TextLinkProps) {
  return (
    <Tappable
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center gap-1 rounded-tile ${className}`}
    >
      {icon && <Icon icon={icon} tone={tone} size={17} />}
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
    </Tappable>
  );
}
