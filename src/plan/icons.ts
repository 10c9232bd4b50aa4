import type { PlanItem } from '@dilasa/core/plan';
import Footprints from 'lucide-react-native/icons/footprints';
import Pill from 'lucide-react-native/icons/pill';
import Salad from 'lucide-react-native/icons/salad';
import type { Glyph } from '@/ui';

export const ITEM_ICONS: Record<PlanItem['kind'], Glyph> = {
  medication: Pill,
  diet: Salad,
  exercise: Footprints,
};
