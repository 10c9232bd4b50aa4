import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's Back button on a screen that no navigator holds. */
export function useSystemBack(onBack: () => void) {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
