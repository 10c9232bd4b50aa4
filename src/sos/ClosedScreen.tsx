import type { Incident } from '@dilasa/core/incidents';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useIncidentWording } from '@/incidents/wording';
import { Button, CallAmbulanceButton, EmptyState, Screen } from '@/ui';
import { GetHelpButton } from './GetHelpButton';
import { lowerStatus } from './store';

export function ClosedScreen({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const wording = useIncidentWording();
  return (
    <Screen
      footer={
        <>
          <Button label={t('common.done')} onPress={lowerStatus} />
          <GetHelpButton label={t('sos.closed.stillUnwell')} />
          <CallAmbulanceButton variant="outline" />
        </>
      }
    >
      <EmptyState
        tone="good"
        icon={CircleCheck}
        title={t('sos.closed.title')}
        message={`${wording.standing(incident)}\n${incident.outcome ?? ''}`}
      />
    </Screen>
  );
}
