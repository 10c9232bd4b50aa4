import type { Glyph } from './Icon';

export type OptionValue = string | number;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  detail?: string;
  icon?: Glyph;
  badge?: number;
}

/** What every control that picks one of several options takes. */
export interface ChoiceProps<Value extends OptionValue> {
  /** The name of the whole choice, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
