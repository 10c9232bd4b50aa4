import { authApi } from '@dilasa/core/auth';
import { formatPhone } from '@dilasa/core/input';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText } from '@/i18n/problems';
import { Button, ErrorBanner, ScreenHeader, Text, TextLink } from '@/ui';
import { Field, useSchemaForm } from '@/ui/form';
import { CodeField } from './CodeField';
import { DoorstepScreen } from './DoorstepScreen';
import { useVerifyCode } from './queries';
import { ResendCode } from './ResendCode';
import { isWholeCode } from './typed-code';
import { useSystemBack } from './use-system-back';

const codeSchema = authApi.verifyCode.body.pick({ code: true });

export function CodeStep({ phone, onBack }: { phone: string; onBack: () => void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const form = useSchemaForm(codeSchema, { code: '' });
  const verify = useVerifyCode(phone);
  useSystemBack(onBack);

  const isCodeRefused = ['wrong_code', 'code_expired'].includes(verify.error?.code ?? '');
  const callError = isCodeRefused ? null : verify.error;
  const submit = form.handleSubmit(({ code }) => verify.isPending || verify.mutate(code));

  function startAgain() {
    verify.reset();
    form.setFocus('code');
    form.resetField('code');
  }

  return (
    <DoorstepScreen>
      <View className="grow gap-3 pt-5">
        <ScreenHeader eyebrow={t('signIn.eyebrow')} title={t('signIn.code.title')} />
        <View>
          <Text tone="muted">{t('signIn.code.sentTo')}</Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="subheading">{formatPhone(phone)}</Text>
            <TextLink label={t('signIn.code.changeNumber')} onPress={onBack} />
          </View>
        </View>
        <Field form={form} name="code">
          {(field) => (
            <CodeField
              {...field}
              label={t('signIn.code.label')}
              error={isCodeRefused ? errorText(verify.error) : field.error}
              onChange={(code) => {
                field.onChange(code);
                if (verify.isError) verify.reset();
                if (isWholeCode(code)) void submit();
              }}
            />
          )}
        </Field>
        <ErrorBanner error={callError} />
        <Button
          label={t(callError ? 'common.retry' : 'signIn.code.submit')}
          busy={verify.isPending}
          onPress={submit}
        />
        <ResendCode phone={phone} onSent={startAgain} />
      </View>
    </DoorstepScreen>
  );
}
