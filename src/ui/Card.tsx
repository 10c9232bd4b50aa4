import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Tappable } from './Tappable';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  /** Replaces the card's own text as its spoken name. */
  accessibilityLabel?: string;
  /** Marks the item whose detail is open beside a list. */
  selected?: boolean;
  /** No padding, for pictures and rows that run to the edge. */
  flush?: boolean;
  className?: string;
}

export function Card({
  onPress,
  accessibilityLabel,
  selected = false,
  flush = false,
  className = '',
  children,
}: CardProps) {
  const look = `rounded-card border bg-card ${selected ? 'border-accent web:ring-1 web:ring-accent' : 'border-line'} ${flush ? 'overflow-hidden' : 'p-4'} ${className}`;
  return onPress ? (
    <Tappable
      aria-label={accessibilityLabel}
      aria-current={selected}
      onPress={onPress}
      className={look}
    >
      {children}
    </Tappable>
  ) : (
    <View
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      className={look}
    >
      {children}
    </View>
  );
}
