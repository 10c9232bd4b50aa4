import { Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { textClass, type TextTone } from './theme/tones';
import { getMaxFontScale, typeStyle, type TextVariant } from './theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
}

const QUIET: TextVariant[] = ['detail', 'caption', 'eyebrow'];

export function Text({
  variant = 'body',
  tone = QUIET.includes(variant) ? 'muted' : 'ink',
  className = '',
  style,
  ...text
}: TextProps) {
  const words = Children.toArray(text.children).filter((child) => typeof child === 'string');
  return (
    <NativeText
      className={`${textClass[tone]} ${className}`}
      style={[typeStyle(variant, words.join('')), style]}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...text}
    />
  );
}
