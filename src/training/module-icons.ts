import type { ModuleIcon } from '@dilasa/core/training';
import BookOpen from 'lucide-react-native/icons/book-open';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Pill from 'lucide-react-native/icons/pill';
import type { Glyph } from '@/ui';

export const MODULE_ICONS: Record<ModuleIcon, Glyph> = {
  heart: HeartCrack,
  pulse: HeartPulse,
  person: PersonStanding,
  gauge: Gauge,
  drop: Droplet,
  pill: Pill,
  pot: CookingPot,
  footprints: Footprints,
  care: HandHeart,
  book: BookOpen,
};
