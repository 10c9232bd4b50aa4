import { fileURLToPath } from 'node:url';
import { openFrontDoor } from '../../../dev/launcher/front-door';
import { startTestServer } from '../../support/server';

/** The app as production builds it, but from the dev entry point, so with the stand-ins. */
const EXPORTED_APP = fileURLToPath(new URL('../../../dev/dist', import.meta.url));

/** Takes the app from a running `npm run dev`, which saves an export after each edit. */
async function besideMetro(metro: number) {
  const server = await startTestServer();
  const ports = { front: 0, server: Number(new URL(server.url).port), metro };
  const door = await openFrontDoor('127.0.0.1', ports);
  return {
    ...server,
    url: `http://127.0.0.1:${door.address().port}`,
    close() {
      door.close().closeAllConnections();
      return server.close();
    },
  };
}

/** A test server that also serves the app. */
export const startAppServer = () =>
  process.env.DEV_PORT
    ? besideMetro(Number(process.env.DEV_PORT))
    : startTestServer({ settings: { webRoot: EXPORTED_APP } });
