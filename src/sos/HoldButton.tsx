import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/ui';
import { FOCUS_RING } from '@/ui/Tappable';
import { holdEquivalents } from './hold-equivalents';
import { HoldDetector } from './HoldDetector';
import { HoldProgress } from './HoldProgress';
import type { Hold } from './use-hold';

/** The round SOS button, which drives `hold` and shows its progress. */
export function HoldButton({ hold }: { hold: Hold }) {
  const { t } = useTranslation();
  return (
    <View>
      {hold.endsAt !== null && <HoldProgress endsAt={hold.endsAt} />}
      <View
        role="button"
        aria-label={t('sos.button.label')}
        tabIndex={0}
        className={`rounded-full ${FOCUS_RING}`}
        {...holdEquivalents(hold)}
      >
        <HoldDetector hold={hold}>
          <View className="-m-1 rounded-full bg-sos/15 p-1">
            <View
              className={`h-[72px] w-[72px] items-center justify-center rounded-full ${hold.endsAt === null ? 'bg-sos' : 'bg-emergency'}`}
            >
              <Text variant="heading" tone="white" allowFontScaling={false}>
                {t('sos.name')}
              </Text>
            </View>
          </View>
        </HoldDetector>
      </View>
    </View>
  );
}
