import { SOS_TIMING } from '@dilasa/core/incidents';
import { SECOND } from '@dilasa/core/time';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressRing, Text, ThemeScope } from '@/ui';
import { hideToast } from '@/ui/toast';
import { useTimeLeft } from './use-time-left';

/** Stands above the button, where the thumb does not hide it. */
export function HoldProgress({ endsAt }: { endsAt: number }) {
  const { t } = useTranslation();
  const left = useTimeLeft(endsAt);
  const label = t('sos.button.keepHolding');
  // A toast stands in the same place.
  useEffect(hideToast, []);

  return (
    <ThemeScope
      scheme="emergency"
      className="pointer-events-none absolute bottom-[88px] right-0 w-[280px] flex-row items-center gap-4 rounded-sheet bg-page p-4"
    >
      <ProgressRing value={1 - left / SOS_TIMING.hold} label={label} size={76}>
        <Text variant="title" allowFontScaling={false}>
          {Math.max(Math.ceil(left / SECOND), 1)}
        </Text>
      </ProgressRing>
      <View className="flex-1">
        <Text variant="subheading">{label}</Text>
        <Text variant="detail">{t('sos.button.letGo')}</Text>
      </View>
    </ThemeScope>
  );
}
