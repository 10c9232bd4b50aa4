import type { Incident } from '@dilasa/core/incidents';
import Check from 'lucide-react-native/icons/check';
import Headset from 'lucide-react-native/icons/headset';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/ui';

const LOOKS = {
  waiting: { tone: 'critical', icon: Siren },
  responding: { tone: 'warning', icon: Headset },
  closed: { tone: 'muted', icon: Check },
} as const;

export function IncidentPill({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const whileLive = incident.awaitsResponse ? 'waiting' : 'responding';
  const stage = incident.endedAt ? 'closed' : whileLive;
  return <StatusPill {...LOOKS[stage]} label={t(`incidents.stage.${stage}`)} />;
}
