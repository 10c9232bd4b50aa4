import { test as base } from 'vitest';
import { createCareTeam, type CareTeam } from '../support/people';
import { startTestServer, type TestServer } from '../support/server';

/** One server for each file, back at the true time for each test, and a new care team on request. */
export const test = base.extend<{ fileServer: TestServer; server: TestServer; team: CareTeam }>({
  fileServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  async server({ fileServer }, provide) {
    await provide(fileServer);
    fileServer.sms.gateway = undefined;
    // What one test left due in the future must not go off in the next.
    await fileServer.query(`
      update incidents set ended_at = now(), status = 'closed', next_page_at = null where ended_at is null;
      update alerts set remind_at = null where remind_at is not null;
      delete from notifications;
    `);
    fileServer.clock.set(new Date());
  },
  team: async ({ server }, provide) => provide(await createCareTeam(server)),
});
