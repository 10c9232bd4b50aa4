import type { Escalation } from '@dilasa/core/escalations';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/ui';

const LOOKS = {
  open: { tone: 'warning', icon: Flag },
  closed: { tone: 'muted', icon: Check },
} as const;

export function EscalationPill({ status }: Pick<Escalation, 'status'>) {
  const { t } = useTranslation();
  return <StatusPill {...LOOKS[status]} label={t(`escalations.status.${status}`)} />;
}
