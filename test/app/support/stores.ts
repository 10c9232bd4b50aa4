import { jest } from '@jest/globals';

const zustand = jest.requireActual<typeof import('zustand')>('zustand');
const stores = [];

/** zustand's `create`, keeping each store so that it can be reset. */
export function create(initialise) {
  if (!initialise) return create;
  stores.push(zustand.create(initialise));
  return stores.at(-1);
}

/** Forgets what a phone forgets when the app is closed. */
export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
