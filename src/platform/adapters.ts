import type { DeviceBridge } from './device-bridge';
import type { PushGateway } from './push-gateway';
import type { KeyValueStorage, TokenStore } from './storage';
import type { VideoRoom } from './video-room';

/** What an entry point hands to the app. */
export interface Adapters {
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  videoRoom: VideoRoom;
  deviceBridge?: DeviceBridge;
  pushGateway?: PushGateway;
}

let installed: Adapters | undefined;

export function installAdapters(adapters: Adapters) {
  installed = adapters;
}

export function getAdapters(): Adapters {
  if (!installed) throw new Error('The adapters are installed when <Root> mounts');
  return installed;
}
