import type { Standing } from '@dilasa/core/readings';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import { StatusPill } from '@/ui';
import { useVitalWording } from './wording';

const LOOKS = {
  in_range: { tone: 'good', icon: Check },
  stale: { tone: 'muted', icon: Clock },
  no_target: { tone: 'muted', icon: Minus },
  before_target: { tone: 'muted', icon: Minus },
  day_unfinished: { tone: 'muted', icon: Hourglass },
} as const;

const ARROWS = { high: ArrowUp, low: ArrowDown };

interface StandingPillProps {
  /** From core's `standingOf`. A finding, `{direction, severity}`, is a standing too. */
  standing: Standing;
  label?: string;
}

export function StandingPill({ standing, label }: StandingPillProps) {
  const wording = useVitalWording();
  const look =
    typeof standing === 'string'
      ? LOOKS[standing]
      : { tone: standing.severity, icon: ARROWS[standing.direction] };
  return <StatusPill {...look} label={label ?? wording.standing(standing)} />;
}
