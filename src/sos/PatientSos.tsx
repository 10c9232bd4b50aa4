import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { isRaised } from '@/incidents/facts';
import { Strip } from '@/notifications/Strip';
import { Takeover } from '@/ui';
import { ClosedScreen } from './ClosedScreen';
import { RequestScreen, screenOf } from './RequestScreen';
import { SosStrip } from './SosStrip';
import { StatusScreen } from './StatusScreen';
import { lowerStatus, reopenCountdown, useSos } from './store';
import { useSosWatch } from './use-sos-watch';

/** The patient's SOS, over whatever screen is open. It is no route, so Back cannot cancel it. */
export function PatientSos() {
  const { t } = useTranslation();
  const { request, incident, lowered } = useSos();
  useSosWatch();

  if (request) {
    return (
      <Takeover label={t(`sos.${screenOf(request)}.title`)}>
        <RequestScreen request={request} />
      </Takeover>
    );
  }
  if (incident?.status === 'countdown') {
    return (
      <Strip
        tone="emergency"
        icon={Siren}
        title={`${t('sos.name')} · ${t('sos.uncancelled.title')}`}
        onPress={() => reopenCountdown(incident)}
      />
    );
  }
  if (!incident?.raisedAt) return null;
  if (lowered) return isRaised(incident) && <SosStrip incident={incident} />;

  const Shown = isRaised(incident) ? StatusScreen : ClosedScreen;
  return (
    <Takeover label={t('sos.name')} onBack={lowerStatus}>
      <Shown incident={incident} />
    </Takeover>
  );
}
