import type { Incident } from '@dilasa/core/incidents';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { involvesFall } from '@/incidents/facts';
import { useIncidentWording } from '@/incidents/wording';
import { ConnectionLostBanner } from '@/realtime/ConnectionLostBanner';
import {
  CallAmbulanceButton,
  IconButton,
  NumberedSteps,
  Screen,
  ScreenHeader,
  Section,
} from '@/ui';
import { CallMyPeople } from './CallMyPeople';
import { FollowUp } from './FollowUp';
import { StatusSteps } from './StatusSteps';
import { lowerStatus } from './store';
import { useHeadline } from './use-headline';

export function StatusScreen({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const wording = useIncidentWording();
  const headline = useHeadline(incident);
  const advice = [involvesFall(incident) ? 'stayDown' : 'sit', 'door', 'phone'] as const;

  return (
    <Screen>
      <ScreenHeader
        eyebrow={wording.eyebrow(incident)}
        title={headline}
        action={
          <IconButton icon={ChevronDown} label={t('sos.status.lower')} onPress={lowerStatus} />
        }
      />
      <CallAmbulanceButton variant="danger" size="large" />
      <ConnectionLostBanner />
      <StatusSteps incident={incident} />
      <Section title={t('sos.waiting.title')}>
        <NumberedSteps steps={advice.map((step) => t(`sos.waiting.${step}`))} />
        <CallMyPeople responder={incident.responder} />
      </Section>
      <FollowUp incident={incident} />
    </Screen>
  );
}
