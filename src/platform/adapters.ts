import { createContext, use } from 'react';
import type { DeviceBridge } from './device-bridge';
import type { PushGateway } from './push-gateway';
import type { KeyValueStorage, TokenStore } from './storage';

/** What an entry point hands to the app. */
export interface Adapters {
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  deviceBridge?: DeviceBridge;
  pushGateway?: PushGateway;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters needs <Root> above it');
  return adapters;
}
