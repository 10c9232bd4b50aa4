import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
  /** Why the last try failed. */
  error?: unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive = false,
  busy,
  error,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const variant = destructive ? 'danger' : 'ink';
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button variant={variant} label={confirmLabel} busy={busy} onPress={onConfirm} />
          <Button
            variant="outline"
            label={cancelLabel ?? t('common.cancel')}
            onPress={sheet.onClose}
          />
        </>
      }
    >
      {message ? <Text>{message}</Text> : null}
      {children}
      <ErrorBanner error={error} />
    </Sheet>
  );
}
