import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import type { Tone } from './theme/tones';
import { useLargeText } from './use-large-text';

export const InRowGroup = createContext(false);

type ControlProps = Partial<
  Pick<TappableProps, 'onPress' | 'role' | 'aria-checked' | 'aria-expanded' | 'disabled'>
>;

export interface RowProps extends PropsWithChildren, ControlProps {
  title: string;
  detail?: string | null;
  icon?: Glyph;
  tone?: Tone;
  /** Stands in place of the icon tile: an avatar, a tick or a ring. */
  leading?: ReactNode;
  /** A pressable row ends in a chevron unless this is given. */
  trailing?: ReactNode;
  accessibilityLabel?: string;
}

const LAYOUT = 'min-h-[68px] flex-row items-center gap-3 px-4 py-2.5';

/** Right for a row that leads elsewhere; down or up for one that unfolds in place. */
function chevronFor(expanded: boolean | undefined) {
  if (expanded === undefined) return ChevronRight;
  return expanded ? ChevronUp : ChevronDown;
}

export function Row({
  title,
  detail,
  icon,
  tone,
  leading,
  onPress,
  'aria-expanded': expanded,
  trailing = onPress && <Icon icon={chevronFor(expanded)} />,
  accessibilityLabel,
  children,
  ...control
}: RowProps) {
  // Large text needs the tile's width, or a word such as a drug name would break in the middle.
  const isLargeText = useLargeText();
  const iconTile = icon && !isLargeText && <IconTile icon={icon} tone={tone} />;
  const content = (
    <>
      {use(InRowGroup) && <View className="absolute left-4 right-4 top-0 h-px bg-line" />}
      {leading ?? iconTile}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {children}
      </View>
      {trailing ? <View className="max-w-[50%]">{trailing}</View> : null}
    </>
  );
  if (!onPress) return <View className={LAYOUT}>{content}</View>;
  return (
    <Tappable
      aria-label={accessibilityLabel}
      aria-expanded={expanded}
      onPress={onPress}
      className={`${LAYOUT} rounded-card web:focus-visible:-outline-offset-4`}
      {...control}
    >
      {content}
    </Tappable>
  );
}
