import { authApi } from '@dilasa/core/auth';
import { meApi } from '@dilasa/core/people';
import { DAY, HOUR, MINUTE, SECOND } from '@dilasa/core/time';
import { expect } from 'vitest';
import { clientOf } from '../support/client';
import { enrol, unusedPhone } from '../support/people';
import { test } from './fixtures';

const request = (server, phone) =>
  clientOf(server.url).send(authApi.requestCode, { body: { phone } });
const verify = (server, phone, code = server.sms.lastCode(phone)) =>
  clientOf(server.url).send(authApi.verifyCode, { body: { phone, code } });
const statusOf = async (person) => (await person.send(meApi.get)).status;

test('a code signs a person in once, however many try it together', async ({ server, team }) => {
  await request(server, team.patient.phone.replace('+91', '0'));
  const answers = await Promise.all([1, 2, 3].map(() => verify(server, team.patient.phone)));
  const accepted = answers.filter(({ status }) => status === 200);

  expect(accepted).toMatchObject([{ body: { user: { id: team.patient.id } } }]);
  const { token } = accepted[0].body;
  expect(await clientOf(server.url, token).call(meApi.get)).toMatchObject({ role: 'patient' });
  expect(JSON.stringify(await server.query('select * from sessions'))).not.toContain(token);
});

test('a phone with no profile signs in to a 404, and its token works once it is enrolled', async ({
  server,
  team,
}) => {
  const phone = unusedPhone();
  expect(await request(server, phone)).toEqual(await request(server, team.patient.phone));
  const { body } = await verify(server, phone);
  const newcomer = clientOf(server.url, body.token);
  expect([body.user, await statusOf(newcomer)]).toEqual([null, 404]);

  await enrol(server, team, { phone });
  expect(await statusOf(newcomer)).toBe(200);
});

test('a code stops working after five wrong tries, or five minutes', async ({ server }) => {
  const [guessed, late] = [unusedPhone(), unusedPhone()];
  await Promise.all([request(server, guessed), request(server, late)]);
  const wrong = server.sms.lastCode(guessed) === '000000' ? '000001' : '000000';
  for (let tries = 0; tries < 5; tries++) {
    expect((await verify(server, guessed, wrong)).body.code).toBe('wrong_code');
  }
  expect((await verify(server, guessed)).body.code).toBe('code_expired');

  server.clock.advance(5 * MINUTE);
  expect((await verify(server, late)).body.code).toBe('code_expired');
});

test('a phone gets a code every 30 seconds, and six in an hour', async ({ server }) => {
  const phone = unusedPhone();
  await request(server, phone);
  expect((await request(server, phone)).body.code).toBe('resend_too_soon');
  for (let asked = 1; asked < 8; asked++) {
    server.clock.advance(30 * SECOND);
    await request(server, phone);
  }
  expect(server.sms.to(phone)).toHaveLength(6);
  expect((await request(server, phone)).body.code).toBe('rate_limited');

  server.clock.advance(HOUR);
  expect((await request(server, phone)).status).toBe(200);
});

test('a foreign number gets a code only if enrolled, and the answer does not tell', async ({
  server,
  team,
}) => {
  const [abroad, stranger] = ['+14165550123', '+14165550124'];
  await enrol(server, team, { caregiver: { name: 'Arjun', phone: abroad } });
  expect(await request(server, abroad)).toEqual(await request(server, stranger));
  expect([server.sms.to(abroad).length, server.sms.to(stranger).length]).toEqual([1, 0]);
});

test('a code that could not be sent is reported, and can be asked for again at once', async ({
  server,
}) => {
  const phone = unusedPhone();
  server.sms.gateway = () => Promise.reject(new Error('The gateway is down, as this test intends'));
  expect((await request(server, phone)).body.code).toBe('sms_failed');
  server.sms.gateway = undefined;
  expect((await request(server, phone)).status).toBe(200);
});

test('a token renews with use, and lapses after 14 idle days for staff and 90 for families', async ({
  server,
  team,
}) => {
  const statusesAfter = (days, ...people) => {
    server.clock.advance(days * DAY);
    return Promise.all(people.map(statusOf));
  };
  expect(await statusesAfter(13, team.coach)).toEqual([200]);
  expect(await statusesAfter(2, team.coach, team.cardiologist, team.patient)).toEqual([
    200, 401, 200,
  ]);
  expect(await statusesAfter(76, team.patient, team.caregiver)).toEqual([200, 401]);
});

test('signing out revokes the token and closes its socket', async ({ team }) => {
  const { socket } = await team.patient.connect();
  await team.patient.call(authApi.signOut);
  await expect.poll(() => socket.connected).toBe(false);
  expect(await statusOf(team.patient)).toBe(401);
  await expect(team.patient.connect()).rejects.toThrow('unauthenticated');
});
