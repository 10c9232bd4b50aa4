import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useAmbulanceNumber } from '@/api/programme';
import { dial } from '@/platform/dialler';
import { Button, type ButtonProps } from './Button';

/** The number is in the label, so that it can still be dialled by hand where no dialler opens. */
export function CallAmbulanceButton(look: Pick<ButtonProps, 'variant' | 'size' | 'className'>) {
  const { t } = useTranslation();
  const number = useAmbulanceNumber();
  return (
    <Button
      variant="dangerOutline"
      icon={Phone}
      label={`${t('common.callAmbulance')} · ${number}`}
      onPress={() => void dial(number)}
      {...look}
    />
  );
}
