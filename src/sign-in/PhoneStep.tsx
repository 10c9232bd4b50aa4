import { authApi } from '@dilasa/core/auth';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/session/store';
import { Banner, Button, ErrorBanner, ScreenHeader } from '@/ui';
import { Field, PhoneField, useSchemaForm } from '@/ui/form';
import { DoorstepScreen } from './DoorstepScreen';
import { useRequestCode } from './queries';
import { WelcomePicture } from './WelcomePicture';

export const usePhoneForm = () => useSchemaForm(authApi.requestCode.body, { phone: '' });

interface PhoneStepProps {
  form: ReturnType<typeof usePhoneForm>;
  onSent: (phone: string) => void;
}

export function PhoneStep({ form, onSent }: PhoneStepProps) {
  const { t } = useTranslation();
  const expired = useSession((session) => session.expired);
  const request = useRequestCode();

  const send = form.handleSubmit(({ phone }) => {
    if (request.isPending) return;
    request.mutate(phone, {
      // "Too soon" means that a code has just gone out, and that one still works.
      onSettled: (_, error) => (!error || error.code === 'resend_too_soon') && onSent(phone),
    });
  });

  return (
    <DoorstepScreen>
      <WelcomePicture />
      <ScreenHeader eyebrow={t('signIn.eyebrow')} title={t('signIn.title')} />
      {expired && (
        <Banner
          urgent
          tone="warning"
          icon={LogOut}
          title={t('signIn.expired')}
          message={t('signIn.expiredDetail')}
        />
      )}
      <Field form={form} name="phone">
        {(field) => (
          <PhoneField
            {...field}
            label={t('signIn.phone')}
            hint={t('signIn.phoneHint')}
            autoComplete="tel"
            enterKeyHint="send"
            onSubmitEditing={() => void send()}
          />
        )}
      </Field>
      <ErrorBanner error={request.error} />
      <Button
        label={t(request.isError ? 'common.retry' : 'signIn.sendCode')}
        busy={request.isPending}
        onPress={send}
      />
    </DoorstepScreen>
  );
}
