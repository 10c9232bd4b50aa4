import type { PatientStatus } from '@dilasa/core/patients';
import LogOut from 'lucide-react-native/icons/log-out';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { Glyph } from '@/ui';

export const STATUS_ICONS: Record<PatientStatus, Glyph> = {
  active: Play,
  paused: Pause,
  discharged: LogOut,
};
