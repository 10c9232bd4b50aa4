import { randomInt, randomUUID } from 'node:crypto';
import { authApi } from '@dilasa/core/auth';
import { isStaff, meApi, staffApi } from '@dilasa/core/people';
import { DEFAULT_AMBULANCE_NUMBER, programmeApi } from '@dilasa/core/programme';
import { onePage, Refused, route } from '../route';

export const peopleRoutes = [
  route(programmeApi.get, () => ({
    ambulanceNumber: DEFAULT_AMBULANCE_NUMBER,
    now: new Date().toISOString(),
  })),

  route(authApi.requestCode, ({ codes }, { body }) => {
    codes.set(body.phone, String(randomInt(100_000, 1_000_000)));
    return {};
  }),

  route(authApi.verifyCode, ({ codes, team }, { body }) => {
    if (codes.get(body.phone) !== body.code) throw new Refused('wrong_code');
    const user = Object.values(team).find(({ phone }) => phone === body.phone) ?? null;
    return { token: user?.token ?? randomUUID(), user };
  }),

  route(authApi.signOut, () => ({})),

  route(meApi.get, (_server, { user }) => {
    if (!user) throw new Refused('not_enrolled');
    return user;
  }),

  route(meApi.change, (_server, { user, body }) => Object.assign(user, body)),

  route(staffApi.list, ({ team }) => {
    const staff = Object.values(team).filter(({ role }) => isStaff(role));
    return onePage(staff.map((member) => ({ ...member, patientCount: 1 })));
  }),
];
