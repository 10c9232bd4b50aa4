import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { tokenStore } from '@/platform/token-store';
import { Root } from '@/root/Root';
import { registerServiceWorker } from '@/service-worker/register';
import { videoRoom } from '@/video/video-room';

// This release has no Bluetooth module and no push vendor, so no DeviceBridge and no PushGateway.
function App() {
  return <Root tokenStore={tokenStore} storage={AsyncStorage} videoRoom={videoRoom} />;
}

registerRootComponent(App);
registerServiceWorker();
