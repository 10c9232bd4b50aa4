import { use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { SchemeContext, useColors } from '../theme/scheme';
import { inputStyle, getMaxFontScale, type TextVariant } from '../theme/typography';
import type { FieldProps } from './field-props';

export type TypedFieldProps = FieldProps<string> &
  Omit<TextInputProps, keyof FieldProps<string> | 'onChangeText' | 'onFocus' | 'className'>;

type InputProps = Omit<TypedFieldProps, 'hint'> & {
  variant?: TextVariant;
  onFocusChange: (focused: boolean) => void;
  className: string;
};

/** The bare text input inside every typed field, whose box shows the focus in its place. */
export function Input({
  label,
  value,
  onChange,
  onBlur,
  onFocusChange,
  error,
  inputRef,
  variant = 'body',
  className,
  ...input
}: InputProps) {
  const colors = useColors();
  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value ?? ''}
      onChangeText={onChange}
      onFocus={() => onFocusChange(true)}
      onBlur={() => {
        onFocusChange(false);
        onBlur?.();
      }}
      placeholderTextColor={colors.muted}
      keyboardAppearance={use(SchemeContext) === 'dark' ? 'dark' : 'light'}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      className={`min-w-0 px-0 text-ink web:outline-none web:placeholder:text-muted web:placeholder-shown:text-muted ${className}`}
      style={inputStyle(variant, value || input.placeholder || '')}
      {...input}
    />
  );
}
