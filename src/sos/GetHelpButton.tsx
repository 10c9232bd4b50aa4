import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/ui';
import { beginSos } from './actions';

type GetHelpButtonProps = Partial<
  Pick<ButtonProps, 'label' | 'variant' | 'size' | 'className' | 'onPress'>
>;

/** One tap does what a finished hold does. */
export function GetHelpButton({ label, onPress, ...look }: GetHelpButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      variant="dangerOutline"
      icon={Siren}
      label={label ?? t('sos.getHelp')}
      onPress={() => {
        beginSos('manual');
        onPress?.();
      }}
      {...look}
    />
  );
}
