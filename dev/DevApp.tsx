import { Root } from '@/root/Root';
import { localDeviceBridge } from './stand-ins/device-bridge';
import { localPushGateway } from './stand-ins/push-gateway';
import { storage, tokenStore } from './stand-ins/storage';

export function DevApp() {
  return (
    <Root
      tokenStore={tokenStore}
      storage={storage}
      deviceBridge={localDeviceBridge}
      pushGateway={localPushGateway}
    />
  );
}
