import type { Alert, AlertGroup } from '@dilasa/core/alerts';
import Bell from 'lucide-react-native/icons/bell';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { washClass } from '@/ui/theme/tones';

export const ALERT_LOOKS = {
  sos: { tone: 'critical', icon: Siren },
  critical: { tone: 'critical', icon: TriangleAlert },
  warning: { tone: 'warning', icon: Bell },
} as const;

export type Urgency = keyof typeof ALERT_LOOKS;

export const urgencyOf = ({ kind, severity }: Pick<Alert, 'kind' | 'severity'>): Urgency =>
  kind === 'sos' ? 'sos' : severity;

export const urgencyOfGroup = ({ latest, severity }: AlertGroup) =>
  urgencyOf({ kind: latest.kind, severity });

/** An acknowledged group steps back, but an SOS stays loud until its incident closes. */
export const isQuiet = ({ latest, waitingCount }: AlertGroup) =>
  waitingCount === 0 && latest.kind !== 'sos';

/** Returns the border and background classes of the banner for `group`. */
export function getBannerClass(group: AlertGroup) {
  const { tone } = ALERT_LOOKS[urgencyOfGroup(group)];
  return isQuiet(group) ? 'border-line bg-card' : `border-transparent ${washClass[tone]}`;
}
