import type { ColorName } from './tokens';

/** What a status means. Each tone is a colour token with a wash to stand on. */
export type Tone = 'muted' | 'accent' | 'good' | 'warning' | 'critical';

export const washClass: Record<Tone, string> = {
  muted: 'bg-muted-wash',
  accent: 'bg-accent-wash',
  good: 'bg-good-wash',
  warning: 'bg-warning-wash',
  critical: 'bg-critical-wash',
};

export const textClass = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  good: 'text-good',
  warning: 'text-warning',
  critical: 'text-critical',
  emergency: 'text-emergency',
  onInk: 'text-on-ink',
  white: 'text-white',
} satisfies Partial<Record<ColorName, string>>;

export type TextTone = keyof typeof textClass;
