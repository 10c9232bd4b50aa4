import { SECOND } from '@dilasa/core/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { refreshProfile, signOut } from '@/session/actions';
import { Button, ErrorBanner, NumberedSteps, ScreenHeader, showToast } from '@/ui';
import { DoorstepScreen } from './DoorstepScreen';
import { WelcomePicture } from './WelcomePicture';

export function AwaitingEnrolmentScreen() {
  const { t } = useTranslation();
  // People are often enrolled at the desk with this screen open, so it lets them in by itself.
  useQuery({ queryKey: ['enrolment'], queryFn: refreshProfile, refetchInterval: 20 * SECOND });
  const check = useMutation({
    mutationFn: refreshProfile,
    onSuccess: (user) => user ?? showToast(t('signIn.awaiting.notYet'), 'failed'),
  });

  return (
    <DoorstepScreen>
      <WelcomePicture />
      <ScreenHeader eyebrow={t('signIn.awaiting.eyebrow')} title={t('errors.call.not_enrolled')} />
      <NumberedSteps steps={[t('signIn.awaiting.giveNumber'), t('signIn.awaiting.comeBack')]} />
      <ErrorBanner error={check.error} />
      <Button
        icon={RefreshCw}
        label={t('signIn.awaiting.check')}
        busy={check.isPending}
        onPress={check.mutate}
        className="mt-2"
      />
      <Button variant="outline" label={t('settings.signOut.action')} onPress={signOut} />
    </DoorstepScreen>
  );
}
