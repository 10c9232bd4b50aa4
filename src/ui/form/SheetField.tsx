import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Icon, type Glyph } from '../Icon';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import type { FieldProps } from './field-props';
import { boxClass, FieldFrame } from './FieldFrame';

interface SheetFieldProps<Value> extends FieldProps<Value> {
  icon: Glyph;
  /** Puts the chosen value into words. */
  describe: (value: NoInfer<Value>) => string | undefined;
  children: (pick: (value: NoInfer<Value>) => void) => ReactNode;
}

/** A field whose value is picked in a sheet. */
export function SheetField<Value>(props: SheetFieldProps<Value>) {
  const { label, hint, error, value, onChange, icon, describe, children } = props;
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen =
    value === null || value === undefined || value === '' ? undefined : describe(value);
  const shown = chosen ?? t('ui.choose');

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Tappable
        aria-label={`${label}: ${shown}`}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        className={`min-h-14 flex-row items-center gap-2 rounded-tile ${boxClass(error)}`}
      >
        <Text tone={chosen ? 'ink' : 'muted'} className="flex-1 py-2">
          {shown}
        </Text>
        <Icon icon={icon} tone="muted" />
      </Tappable>
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {children((picked) => {
            onChange(picked);
            setOpen(false);
          })}
        </Sheet>
      )}
    </FieldFrame>
  );
}
