import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TextLink, type TextLinkProps } from './TextLink';
import { useLargeText } from './use-large-text';

interface SectionProps extends PropsWithChildren {
  title: string;
  link?: TextLinkProps;
}

/** A part of a screen: a small capital line, a rule and at most one link, then its content. */
export function Section({ title, link, children }: SectionProps) {
  const isLargeText = useLargeText();
  return (
    <View className="mt-2 gap-3">
      <View className="flex-row items-center gap-2.5">
        <Text variant="eyebrow" role="heading" aria-level={2} className="shrink">
          {title}
        </Text>
        <View className="h-px min-w-2 flex-1 bg-line" />
        {link && !isLargeText && <TextLink {...link} className="-my-3 shrink justify-end" />}
      </View>
      {link && isLargeText && <TextLink {...link} className="-mt-2 self-start" />}
      {children}
    </View>
  );
}
