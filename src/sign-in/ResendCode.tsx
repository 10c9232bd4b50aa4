import { SIGN_IN_CODE } from '@dilasa/core/auth';
import { SECOND } from '@dilasa/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { serverNow, useNow } from '@/api/clock';
import { Button, ErrorBanner, showToast, Text } from '@/ui';
import { useRequestCode } from './queries';

/** Counts down to when the server will send another code, then offers one. */
export function ResendCode({ phone, onSent }: { phone: string; onSent: () => void }) {
  const { t } = useTranslation();
  const request = useRequestCode();
  const [sentAt, setSentAt] = useState(serverNow);
  const waited = Math.max(0, useNow(SECOND) - sentAt);
  const seconds = Math.ceil((SIGN_IN_CODE.resendAfter - waited) / SECOND);

  const resend = () =>
    request.mutate(phone, {
      onSuccess() {
        setSentAt(serverNow());
        showToast(t('signIn.code.resent'));
        onSent();
      },
    });

  if (seconds > 0) {
    return (
      <Text variant="detail" className="py-2 text-center">
        {t('signIn.code.resendIn', { seconds })}
      </Text>
    );
  }
  return (
    <>
      <ErrorBanner error={request.error} />
      <Button
        variant="outline"
        label={t('signIn.code.resend')}
        busy={request.isPending}
        onPress={resend}
      />
    </>
  );
}
