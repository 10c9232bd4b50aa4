import type { Role } from '@dilasa/core/people';
import Headset from 'lucide-react-native/icons/headset';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Salad from 'lucide-react-native/icons/salad';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import type { Glyph } from '@/ui';

export const ROLE_ICONS: Record<Role, Glyph> = {
  patient: UserRound,
  caregiver: HeartHandshake,
  cardiologist: Stethoscope,
  coach: Salad,
  care_manager: Headset,
};
