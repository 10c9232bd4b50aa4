import type { AppointmentKind } from '@dilasa/core/appointments';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hospital from 'lucide-react-native/icons/hospital';
import Salad from 'lucide-react-native/icons/salad';
import Video from 'lucide-react-native/icons/video';
import type { Glyph } from '@/ui';

export const APPOINTMENT_ICONS: Record<AppointmentKind, Glyph> = {
  teleconsult: Video,
  coaching: Salad,
  lab_test: FlaskConical,
  clinic: Hospital,
};
