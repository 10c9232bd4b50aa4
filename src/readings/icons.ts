import type { Vital } from '@dilasa/core/readings';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';
import type { Glyph } from '@/ui';

export const VITAL_ICONS: Record<Vital, Glyph> = {
  blood_pressure: Gauge,
  heart_rate: HeartPulse,
  spo2: Wind,
  glucose: Droplet,
  weight: Weight,
  steps: Footprints,
};
