import type { Question } from '@dilasa/core/training';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Icon, Tappable, Text } from '@/ui';

const looks = {
  open: { box: 'border-line bg-card', icon: Circle, tone: 'muted' },
  right: { box: 'border-good bg-good-wash', icon: CircleCheck, tone: 'good' },
  wrong: { box: 'border-warning bg-warning-wash', icon: CircleX, tone: 'warning' },
} as const;

interface CheckOptionProps {
  option: Question['options'][number];
  isRight: boolean;
  isChosen: boolean;
  onChoose: () => void;
}

/** An answer which, once chosen, says whether it is right and why. */
export function CheckOption({ option, isRight, isChosen, onChoose }: CheckOptionProps) {
  const { t } = useTranslation();
  const verdict = isRight ? 'right' : 'wrong';
  const { box, icon, tone } = looks[isChosen ? verdict : 'open'];

  function choose() {
    onChoose();
    AccessibilityInfo.announceForAccessibility(`${t(`training.check.${verdict}`)} ${option.why}`);
  }

  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      onPress={choose}
      className={`flex-row gap-3 rounded-card border p-4 ${box}`}
    >
      <Icon icon={icon} tone={tone} size={24} />
      <View className="flex-1">
        <Text>{option.text}</Text>
        {isChosen && (
          <>
            <Text variant="label" tone={tone} className="mt-2">
              {t(`training.check.${verdict}`)}
            </Text>
            <Text variant="detail" tone="ink">
              {option.why}
            </Text>
          </>
        )}
      </View>
    </Tappable>
  );
}
