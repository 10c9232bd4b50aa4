import { randomUUID } from 'node:crypto';
import { meApi } from '@dilasa/core/people';
import { before, MINUTE } from '@dilasa/core/time';
import { trainingApi } from '@dilasa/core/training';
import { expect, onTestFinished } from 'vitest';
import { clientOf } from '../support/client';
import { copyOfContent } from '../support/content';
import { enrol } from '../support/people';
import { startTestServer } from '../support/server';
import { test } from './fixtures';

const START = Date.now();
const made = (value, minutesAgo) => ({ value, at: before(START, minutesAgo * MINUTE) });

const bpLesson = async (person) =>
  (await person.call(trainingApi.list)).items.find(({ videoUrl }) => videoUrl.includes('-bp/'));
const inBpLesson = async (person, endpoint, body?) =>
  person.send(endpoint, { params: { id: (await bpLesson(person)).id }, body });
const report = (person, body) => inBpLesson(person, trainingApi.report, body);
const complete = (person, body?) => inBpLesson(person, trainingApi.complete, body);

test("modules come in the caller's language, with the same progress in each", async ({ team }) => {
  expect(await bpLesson(team.caregiver)).toMatchObject({
    title: 'Measuring BP',
    completedAt: null,
  });
  const { completedAt } = (await complete(team.caregiver)).body;
  await team.caregiver.call(meApi.change, { body: { language: 'hi' } });
  expect(await bpLesson(team.caregiver)).toMatchObject({ title: 'बीपी नापना', completedAt });
});

test('completing twice changes nothing', async ({ server, team }) => {
  const first = await complete(team.caregiver);
  await server.pass(MINUTE);
  expect(first.body.completedAt).toEqual(expect.any(String));
  expect(await complete(team.caregiver)).toEqual(first);
  expect(await complete(team.caregiver, { completedAt: before(START, MINUTE) })).toEqual(first);
});

test('an older report undoes neither a newer one nor a completion', async ({ team }) => {
  const newer = { place: made('recap', 2), videoSeconds: made(50, 2) };
  const answers = { chai: made('wait', 9) };
  const completedAt = before(START, MINUTE);
  await report(team.caregiver, newer);
  await complete(team.caregiver, { completedAt });
  await report(team.caregiver, { place: made('sit', 9), videoSeconds: made(5, 9), answers });

  expect(await bpLesson(team.caregiver)).toMatchObject({
    completedAt,
    progress: { ...newer, answers },
  });
});

test('reports that arrive together all count', async ({ team }) => {
  const answers = { chai: made('wait', 1), high: made('tablet', 1), breathless: made('call', 1) };
  await Promise.all(
    Object.entries(answers).map(([id, answer]) =>
      report(team.caregiver, { answers: { [id]: answer, unasked: answer } }),
    ),
  );
  expect((await bpLesson(team.caregiver)).progress).toEqual({ answers });
});

test('a time in the future, a bad place and an unknown module are refused', async ({ team }) => {
  const refusals = await Promise.all([
    report(team.caregiver, { place: made('sit', -60) }),
    complete(team.caregiver, { completedAt: before(START, -60 * MINUTE) }),
    report(team.caregiver, { videoSeconds: made(-1, 0) }),
    team.caregiver.send(trainingApi.complete, { params: { id: randomUUID() } }),
  ]);
  expect(refusals.map(({ body }) => body.fields ?? body.code)).toEqual([
    { at: 'in_future' },
    { completedAt: 'in_future' },
    { 'videoSeconds.value': 'too_low' },
    'not_found',
  ]);
});

test('nobody but a caregiver can write their progress', async ({ server, team }) => {
  const other = await enrol(server, team);
  const body = { caregiverId: team.caregiver.id, place: made('sit', 1) };
  for (const person of [team.patient, team.cardiologist, team.coach, team.careManager]) {
    expect(await report(person, body)).toMatchObject({ status: 403 });
    expect(await complete(person, body)).toMatchObject({ status: 403 });
  }
  await report(other.caregiver, body);
  await complete(other.caregiver, body);

  const { progress, completedAt } = await bpLesson(team.caregiver);
  expect({ progress, completedAt }).toEqual({ progress: {}, completedAt: null });
});

test("the care team sees the caregiver's progress, live, under each patient", async ({
  server,
  team,
}) => {
  const { name, phone } = team.caregiver;
  const spouse = await enrol(server, team, { caregiver: { name, phone } });
  const alone = await enrol(server, team, { caregiver: null });
  const { heard } = await team.careManager.connect();
  const underWay = async ({ id }) =>
    (await team.careManager.call(trainingApi.ofCaregiver, { params: { id } })).items.filter(
      ({ status }) => status === 'under_way',
    );

  await report(team.caregiver, { answers: { chai: made('wait', 1), high: made('tablet', 1) } });

  for (const { patient } of [team, spouse]) {
    expect(await underWay(patient)).toMatchObject([{ answered: 2, answeredRight: 1 }]);
    await expect
      .poll(() => heard('record:change'))
      .toContainEqual({ patientId: patient.id, topic: 'training' });
  }
  expect(await underWay(alone.patient)).toEqual([]);
});

test('editing a lesson keeps progress, and only changed media gets a new address', async ({
  server,
  team,
}) => {
  await report(team.caregiver, { place: made('cuff', 1), answers: { chai: made('wait', 1) } });
  const { progress, completedAt, videoUrl, posterUrl } = (await complete(team.caregiver)).body;

  const { contentRoot, edit } = copyOfContent();
  edit('modules/measuring-bp/en.yaml', 'Measuring BP', 'Taking BP at home');
  edit('modules/measuring-bp/module.yaml', 'sit, cuff', 'cuff, sit');
  edit('media/measuring-bp/video.en.mp4', /$/, 'new frames');
  const edited = await startTestServer({
    settings: { databaseUrl: server.databaseUrl, contentRoot },
  });
  onTestFinished(edited.close);

  const lesson = await bpLesson(clientOf(edited.url, team.caregiver.token));
  expect(lesson).toMatchObject({ title: 'Taking BP at home', progress, completedAt, posterUrl });
  expect(lesson.videoUrl).not.toBe(videoUrl);
});

test('a video is served in ranges, with no token, and cached for good', async ({
  server,
  team,
}) => {
  const { videoUrl } = await bpLesson(team.caregiver);
  const response = await fetch(server.url + videoUrl, { headers: { range: 'bytes=4-7' } });

  expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'video/mp4',
    'cache-control': 'public, max-age=31536000, immutable',
  });
  expect((await fetch(`${server.url}/api/media/measuring-bp/none.mp4`)).status).toBe(404);
});
