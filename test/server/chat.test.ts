import { randomUUID } from 'node:crypto';
import { chatApi, MAX_MESSAGE_LENGTH } from '@dilasa/core/chat';
import { patientsApi } from '@dilasa/core/patients';
import { DAY } from '@dilasa/core/time';
import { expect, onTestFinished } from 'vitest';
import { say, wholeThread } from '../support/chat';
import { createStaff, enrol } from '../support/people';
import { test } from './fixtures';

/** A person's open socket, with `send` into one patient's thread. */
async function join(person, patient) {
  const link = await person.connect();
  onTestFinished(() => void link.socket.close());
  const send = (text, more = {}) =>
    link.socket.emitWithAck('chat:send', { threadId: patient.id, text, ...more });
  return { ...link, send };
}

const threadOf = (reader, { id }) => reader.call(chatApi.thread, { params: { id } });

const markRead = (reader, { id }, position) =>
  reader.call(chatApi.markRead, { params: { id }, body: { position } });

test('a message is acknowledged, and reaches the care team but not the caregiver', async ({
  team,
}) => {
  const { patient, caregiver, cardiologist, coach, careManager } = team;
  const [family, ...members] = await Promise.all(
    [caregiver, patient, cardiologist, coach, careManager].map((person) => join(person, patient)),
  );

  const message = await members[0].send('  क्या मैं <b>सीढ़ी</b> चढ़ूँ?\n🙏 ');

  expect(message).toMatchObject({ position: 1, text: 'क्या मैं <b>सीढ़ी</b> चढ़ूँ?\n🙏' });
  expect(message.sender).toEqual({ id: patient.id, name: patient.name, role: 'patient' });
  for (const { heard } of members) {
    await expect.poll(() => heard('chat:message')).toEqual([message]);
  }
  expect(await family.send('Hello')).toMatchObject({ code: 'forbidden' });
  expect(family.events).toEqual([]);
});

test('an id that is sent again makes one message, and is of no use to anyone else', async ({
  server,
  team,
}) => {
  const id = randomUUID();
  const { patient: stranger } = await enrol(server, team);
  const [phone, tablet] = [
    await join(team.patient, team.patient),
    await join(team.patient, team.patient),
  ];

  const [first, again] = await Promise.all([phone.send('Hi', { id }), tablet.send('Hi', { id })]);

  expect(again).toEqual(first);
  for (const other of [await join(stranger, stranger), await join(team.coach, team.patient)]) {
    expect(await other.send('Mine', { id })).toMatchObject({ code: 'id_in_use' });
  }
  expect(await wholeThread(team.patient)).toEqual([first]);
  expect(phone.heard('chat:message')).toEqual([first]);
});

test('a blank, overlong or misshapen message is refused with its cause', async ({ team }) => {
  const { send, socket } = await join(team.patient, team.patient);
  const longest = 'क'.repeat(MAX_MESSAGE_LENGTH);

  expect(await send(' \n')).toMatchObject({ fields: { text: 'required' } });
  expect(await send(`${longest}!`)).toMatchObject({ fields: { text: 'too_long' } });
  expect(await send('Hi', { threadId: 7 })).toMatchObject({ fields: { threadId: 'invalid' } });
  expect(await socket.emitWithAck('chat:send')).toMatchObject({ code: 'invalid' });
  socket.emit('chat:send', { threadId: team.patient.id, text: 'No answer wanted' });
  expect(await send(longest)).toMatchObject({ position: 2 });
});

test("messages sent at once are paged with no gap, and keep each sender's order", async ({
  team,
}) => {
  const texts = Array.from({ length: 25 }, (_, index) => `Message ${index}`);
  const senders = [team.patient, team.coach];
  const links = await Promise.all(senders.map((sender) => join(sender, team.patient)));

  await Promise.all(links.flatMap(({ send }) => texts.map((text) => send(text))));

  const thread = await wholeThread(team.patient);
  expect(thread.map(({ position }) => position - 1)).toEqual([...Array(50).keys()]);
  for (const { id } of senders) {
    expect(thread.filter(({ sender }) => sender.id === id).map(({ text }) => text)).toEqual(texts);
  }
});

test('each reader has an unread count, whose mark moves neither back nor ahead', async ({
  team: { patient, coach, cardiologist },
}) => {
  await say(patient, patient, 'May I eat mango?');
  await say(coach, patient, 'One slice is fine.');
  await say(patient, patient, 'Written before that answer was seen');

  expect(await threadOf(patient, patient)).toMatchObject({ unread: 1 });
  expect(await markRead(coach, patient, 2)).toMatchObject({ unread: 1, readUpTo: 2 });
  expect(await markRead(coach, patient, 0)).toMatchObject({ unread: 1, readUpTo: 2 });
  expect(await markRead(coach, patient, 2 ** 40)).toMatchObject({ unread: 0, readUpTo: 3 });
  expect(await threadOf(cardiologist, patient)).toMatchObject({ unread: 3 });
});

test('the inbox holds threads with a message, the latest first', async ({ server, team }) => {
  const { patient: farida } = await enrol(server, team, { name: 'Farida Sheikh' });
  await enrol(server, team, { name: 'Subir Ghosh' });
  await say(team.patient, team.patient, 'May I climb stairs?');
  await say(team.coach, farida, 'How was the walk?');

  expect(await team.coach.call(chatApi.inbox)).toMatchObject({
    unreadThreads: 1,
    items: [
      { patientName: 'Farida Sheikh', unread: 0, lastMessage: { text: 'How was the walk?' } },
      { patientName: 'Ramesh Sharma', unread: 1 },
    ],
  });
});

test('a clinician taken off the team gets nothing further, on an open socket too', async ({
  server,
  team: { patient, coach, careManager },
}) => {
  const successor = await createStaff(server, 'coach', 'Rahul Bose');
  const [former, next] = [await join(coach, patient), await join(successor, patient)];
  await former.send('Keep walking');

  const params = { id: patient.id };
  await careManager.call(patientsApi.change, { params, body: { coachId: successor.id } });
  const later = await say(patient, patient, 'Thank you');

  await expect.poll(() => next.heard('chat:message')).toEqual([later]);
  expect(await former.send('One more thing')).toMatchObject({ code: 'not_found' });
  expect(former.heard('chat:message')).toMatchObject([{ text: 'Keep walking' }]);
  expect(await coach.send(chatApi.messages, { params })).toMatchObject({ status: 404 });
  expect(await coach.call(chatApi.inbox)).toMatchObject({ items: [], unreadThreads: 0 });
});

test('a socket that outlives its session can send nothing', async ({ server, team }) => {
  const { send } = await join(team.coach, team.patient);

  server.clock.set(new Date(Date.now() + 15 * DAY));

  expect(await send('Still here')).toMatchObject({ code: 'unauthenticated' });
});
