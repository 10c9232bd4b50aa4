import type { ServerEvents } from '@dilasa/core/realtime';
import { useEffect, useEffectEvent } from 'react';

type EventName = keyof ServerEvents;
type Listener<Name extends EventName> = (payload: Parameters<ServerEvents[Name]>[0]) => void;

const subscriptions = new Set<{ name: EventName; listener(payload: unknown): void }>();

/** Listens across reconnections and sessions. Returns a function that stops listening. */
export function onServerEvent<Name extends EventName>(name: Name, listener: Listener<Name>) {
  const subscription = { name, listener };
  subscriptions.add(subscription);
  return () => void subscriptions.delete(subscription);
}

export function useServerEvent<Name extends EventName>(name: Name, listener: Listener<Name>) {
  const handle = useEffectEvent(listener);
  useEffect(() => onServerEvent(name, (payload) => handle(payload)), [name]);
}

export function dispatchServerEvent(name: string, payload: unknown) {
  for (const subscription of subscriptions) {
    if (subscription.name === name) subscription.listener(payload);
  }
}
