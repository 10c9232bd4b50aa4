import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { washClass, type Tone } from './theme/tones';
import { useAnnouncement } from './use-announcement';

interface BannerProps extends PropsWithChildren {
  tone: Tone;
  icon: Glyph;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Has screen readers say it as soon as it appears. */
  urgent?: boolean;
}

export function Banner({ tone, icon, title, message, action, urgent, children }: BannerProps) {
  useAnnouncement(urgent ? title : undefined);
  return (
    <View
      role={urgent ? 'alert' : undefined}
      aria-live={urgent ? 'assertive' : undefined}
      className={`gap-3 rounded-card p-4 ${washClass[tone]}`}
    >
      <View className="flex-row flex-wrap items-center gap-3">
        {/* The words take all spare room beside the action; wrapped under them, it fills its line. */}
        <View className="shrink grow-[99] basis-56 flex-row gap-3">
          <View className="pt-px">
            <Icon icon={icon} tone={tone} />
          </View>
          <View className="flex-1 gap-0.5">
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
            {message ? (
              <Text variant="detail" tone="ink">
                {message}
              </Text>
            ) : null}
          </View>
        </View>
        {action && <Button size="small" className="max-w-full grow" {...action} />}
      </View>
      {children}
    </View>
  );
}
