import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface PickerCellProps {
  label: string;
  accessibilityLabel?: string;
  selected: boolean;
  /** Ringed, as today is. */
  marked?: boolean;
  disabled?: boolean;
  onPress: () => void;
  className: string;
}

/** One day, month, year, hour or minute in a picker's grid. */
export function PickerCell(props: PickerCellProps) {
  const { label, accessibilityLabel = label, selected, marked, className, ...control } = props;
  return (
    <Tappable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={selected}
      className={`min-h-12 items-center justify-center rounded-tile border ${selected ? 'bg-ink' : 'bg-transparent'} ${marked ? 'border-accent' : 'border-transparent'} ${control.disabled ? 'opacity-30' : ''} ${className}`}
      {...control}
    >
      <Text variant="strong" tone={selected ? 'onInk' : 'ink'} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Tappable>
  );
}
