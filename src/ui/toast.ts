import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface Toast {
  message: string;
  kind: 'done' | 'failed';
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Says briefly that something happened. Anything that needs an answer belongs on the screen. */
export function showToast(message: string, kind: Toast['kind'] = 'done') {
  useToast.setState({ toast: { message, kind } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = () => useToast.setState({ toast: null });
