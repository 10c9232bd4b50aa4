import { signInCodes } from '@dilasa/server/auth/tables';
import type { ServerOptions } from '@dilasa/server/server';
import { eq } from 'drizzle-orm';
import { devApi } from '../api';
import { inbox } from './sms-inbox';

export const addDevRoutes: NonNullable<ServerOptions['extend']> = (app, { database }) => {
  app.get(`/api${devApi.inbox.path}`, () => ({ items: inbox() }));

  app.post(`/api${devApi.forgetCodes.path}`, async ({ body }) => {
    const { phone } = devApi.forgetCodes.body.parse(body);
    await database.db.delete(signInCodes).where(eq(signInCodes.phone, phone));
    return {};
  });
};
