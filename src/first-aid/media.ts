import { noop } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { preloadSound } from '@/platform/loop-sound';
import bleeding from '../../assets/first-aid/bleeding.webp';
import chestPain from '../../assets/first-aid/chest-pain.webp';
import beat from '../../assets/first-aid/cpr-beat.wav';
import cprHands from '../../assets/first-aid/cpr-hands.webp';
import cprPush from '../../assets/first-aid/cpr-push.webp';
import faint from '../../assets/first-aid/faint.webp';
import fall from '../../assets/first-aid/fall.webp';
import lowSugar from '../../assets/first-aid/low-sugar.webp';
import stroke from '../../assets/first-aid/stroke.webp';

/** A whole number of beats, so that it loops in time. */
export const BEAT_SOUND = beat;

export const PICTURES = { bleeding, chestPain, cprHands, cprPush, faint, fall, lowSugar, stroke };

/** A phone has these in the app. A browser must fetch them while it still has a network. */
export function preloadFirstAid() {
  preloadSound(BEAT_SOUND);
  Asset.loadAsync(Object.values(PICTURES)).catch(noop);
}
