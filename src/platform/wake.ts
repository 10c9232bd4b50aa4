import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default NetInfo polls a third party to learn whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Calls back when it is worth trying the server again: the app has come to the foreground, or the
 * network has returned. Network indicators are often wrong, so nothing ever waits for this.
 */
export function onWake(listener: () => void): () => void {
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });

  let wasOffline = false;
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (wasOffline && isConnected) listener();
    wasOffline = isConnected === false;
  });

  return () => {
    appState.remove();
    stopWatchingNetwork();
  };
}
