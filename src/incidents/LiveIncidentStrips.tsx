import { useGlobalSearchParams, usePathname } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { incidentHref, openLink } from '@/notifications/links';
import { Strip } from '@/notifications/Strip';
import { useUser } from '@/session/store';
import { useLiveIncidents } from './queries';
import { useIncidentWording } from './wording';

const MOST_STRIPS = 2;

/** Keeps a live SOS one tap away after its alarm has been silenced. */
export function LiveIncidentStrips() {
  const { t } = useTranslation();
  const { role } = useUser();
  const wording = useIncidentWording();
  const path = usePathname();
  const { patient } = useGlobalSearchParams<{ patient?: string }>();
  const here = patient ? `${path}?patient=${patient}` : path;
  const live = useLiveIncidents().data?.filter((one) => incidentHref(role, one) !== here) ?? [];

  if (role === 'care_manager' && path.startsWith('/incidents')) return null;
  if (live.length > MOST_STRIPS) {
    const title = t('incidents.manyNeedHelp', { count: live.length });
    return <Strip tone="emergency" icon={Siren} title={title} onPress={() => openLink('/')} />;
  }
  return live.map((incident) => (
    <Strip
      key={incident.id}
      tone="emergency"
      icon={Siren}
      title={`${t('sos.name')} · ${incident.patientName}`}
      detail={wording.standing(incident)}
      onPress={() => openLink(incidentHref(role, incident))}
    />
  ));
}
