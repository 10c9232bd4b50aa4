import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  /** True for the previous screen, or what Back should do instead. */
  back?: boolean | (() => void);
  action?: ReactNode;
}

/** A screen opened from a link or a reload has nothing behind it, so Back leads home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function ScreenHeader({ title, eyebrow, back = false, action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className={`flex-row gap-3 ${back || !eyebrow ? 'items-center' : 'items-start'}`}>
      {back && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={back === true ? goBack : back}
        />
      )}
      <View className={`flex-1 ${back ? '' : 'gap-1'}`}>
        {eyebrow ? <Text variant="eyebrow">{eyebrow}</Text> : null}
        <Text variant={back ? 'heading' : 'title'} role="heading">
          {title}
        </Text>
      </View>
      {action ? <View className="flex-row gap-2">{action}</View> : null}
    </View>
  );
}
