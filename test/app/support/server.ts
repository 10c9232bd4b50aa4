import { inMemoryServer } from '../../doubles/server';

/** The server of the running test. */
export let server = inMemoryServer();

export function resetServer() {
  server = inMemoryServer();
}
