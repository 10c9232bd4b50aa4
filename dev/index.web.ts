import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DevApp } from './DevApp';
import { mountPanel } from './panel/mount';
import { followSignInLink } from './panel/sign-in-link';
import { deviceSimulator } from './stand-ins/device-bridge';

// For browser tests, and for the browser's console.
Object.assign(window, { deviceSimulator });

void followSignInLink().finally(() => {
  registerRootComponent(DevApp);
  return mountPanel();
});
