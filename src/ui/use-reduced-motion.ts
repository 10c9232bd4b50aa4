import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the user has asked for less motion. Nothing moves until the phone has answered. */
export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => set(reduced));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => set(reduced));
  return true;
});
