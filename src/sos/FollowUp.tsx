import type { Incident } from '@dilasa/core/incidents';
import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { saidFineAt } from '@/incidents/facts';
import { Banner, Button, ErrorBanner, Section } from '@/ui';
import { sayFeelingFine } from './actions';
import { GetHelpButton } from './GetHelpButton';

/** What the patient can still tell the care team once the SOS is raised. */
export function FollowUp({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tell = useMutation({ mutationFn: sayFeelingFine });
  const fineAt = saidFineAt(incident);

  return (
    <Section title={t('sos.followUp.title')}>
      <GetHelpButton label={t('sos.followUp.worse')} />
      {fineAt ? (
        <Banner
          urgent
          tone="accent"
          icon={Info}
          title={t('sos.followUp.saidFine', { time: format.time(fineAt) })}
          message={t('sos.followUp.staysOpen')}
        />
      ) : (
        <Button
          variant="outline"
          label={t('sos.followUp.fine')}
          busy={tell.isPending}
          onPress={() => tell.mutate(incident.id)}
        />
      )}
      <ErrorBanner error={tell.error} />
    </Section>
  );
}
