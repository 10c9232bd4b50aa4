import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { washClass, type Tone } from './theme/tones';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** What to do next, or what will appear here. */
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone = 'accent', action }: EmptyStateProps) {
  return (
    <View className="w-full max-w-sm grow items-center justify-center gap-1.5 self-center py-8">
      <View
        className={`mb-3 h-20 w-20 items-center justify-center rounded-full ${washClass[tone]}`}
      >
        <Icon icon={icon} tone={tone} size={34} />
      </View>
      <Text variant="subheading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-4 min-w-56 max-w-full" {...action} />}
    </View>
  );
}
