import { authApi } from '@dilasa/core/auth';
import { useMutation } from '@tanstack/react-query';
import { call } from '@/api/call';
import { useLanguage } from '@/i18n/format';
import { signIn } from '@/session/actions';

export function useRequestCode() {
  const language = useLanguage();
  return useMutation({
    mutationFn: (phone: string) => call(authApi.requestCode, { body: { phone, language } }),
  });
}

export const useVerifyCode = (phone: string) =>
  useMutation({
    mutationFn: (code: string) => call(authApi.verifyCode, { body: { phone, code } }),
    onSuccess: signIn,
  });
