import Bandage from 'lucide-react-native/icons/bandage';
import Brain from 'lucide-react-native/icons/brain';
import Droplet from 'lucide-react-native/icons/droplet';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Wind from 'lucide-react-native/icons/wind';
import { PICTURES } from './media';

/** Their words are in the dictionaries, under `firstAid.cards`. */
export const FIRST_AID_CARDS = [
  { name: 'chest-pain', icon: HeartCrack, picture: PICTURES.chestPain },
  { name: 'stroke', icon: Brain, picture: PICTURES.stroke },
  { name: 'breathless', icon: Wind, picture: PICTURES.chestPain },
  { name: 'faint', icon: RotateCcw, picture: PICTURES.faint },
  { name: 'fall', icon: PersonStanding, picture: PICTURES.fall },
  { name: 'low-sugar', icon: Droplet, picture: PICTURES.lowSugar },
  { name: 'bleeding', icon: Bandage, picture: PICTURES.bleeding },
] as const;

export type FirstAidCard = (typeof FIRST_AID_CARDS)[number];
