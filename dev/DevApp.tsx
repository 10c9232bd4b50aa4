import { Root } from '@/root/Root';
import { localDeviceBridge } from './stand-ins/device-bridge';
import { localPushGateway } from './stand-ins/push-gateway';
import { storage, tokenStore } from './stand-ins/storage';
import { localVideoRoom } from './stand-ins/video-room';

export function DevApp() {
  return (
    <Root
      tokenStore={tokenStore}
      storage={storage}
      videoRoom={localVideoRoom}
      deviceBridge={localDeviceBridge}
      pushGateway={localPushGateway}
    />
  );
}
