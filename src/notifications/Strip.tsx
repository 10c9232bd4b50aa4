import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { Icon, Tappable, Text, type Glyph } from '@/ui';

const LOOKS = {
  emergency: { fill: 'bg-emergency', ink: 'white' },
  loud: { fill: 'bg-ink', ink: 'onInk' },
  warning: { fill: 'bg-warning-wash', ink: 'warning' },
} as const;

/** A strip does not scroll, so larger text would leave little room for the screen under it. */
const MAX_FONT_SCALE = 1.4;

export const useStripCount = create<number>(() => 0);

interface StripProps {
  tone: keyof typeof LOOKS;
  icon: Glyph;
  title: string;
  detail?: string;
  onPress?: () => void;
}

/** A band across the top of the app, for a state that lasts and must not be missed. */
export function Strip({ tone, icon, title, detail, onPress }: StripProps) {
  useLayoutEffect(() => {
    useStripCount.setState((count) => count + 1);
    return () => useStripCount.setState((count) => count - 1);
  }, []);

  const { fill, ink } = LOOKS[tone];
  const content = (
    <View className="min-h-12 flex-row items-center gap-3 px-gutter py-2">
      <Icon icon={icon} tone={ink} />
      <View className="flex-1 gap-x-3 md:flex-row md:flex-wrap md:items-baseline">
        <Text variant="label" tone={ink} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" tone={ink} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {detail}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon icon={ChevronRight} tone={ink} />}
    </View>
  );
  return onPress ? (
    <Tappable className={`${fill} web:focus-visible:-outline-offset-4`} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View role="alert" aria-live="assertive" className={fill}>
      {content}
    </View>
  );
}
