import { randomUUID } from 'node:crypto';
import { planApi } from '@dilasa/core/plan';
import { MINUTE, momentOn } from '@dilasa/core/time';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { i18n } from '@/i18n/i18n';
import { openApp, pass, phone, restartApp, server, setNetwork } from './support';

const FRAME_MS = 17;

const task = () => screen.findByRole('checkbox', { name: /Evening walk/ });

beforeEach(() => {
  jest.setSystemTime(momentOn('2027-01-06', 23, 58));
  server.diary.items.push({
    id: randomUUID(),
    kind: 'exercise',
    text: 'Evening walk',
    frequency: 'daily',
    startsOn: '2027-01-01',
    endsOn: null,
    stoppedOn: null,
  });
});

test('a tick made offline outlasts a restart, and keeps its day when sent after midnight', async () => {
  await openApp(server.team.patient);
  await task();
  await pass(2000);
  await setNetwork('offline');

  await userEvent.press(await task());
  await pass(FRAME_MS);
  await restartApp();
  expect(await task()).toBeChecked();

  await pass(3 * MINUTE);
  expect(await task()).not.toBeChecked();
  await userEvent.press(await task());
  await setNetwork('online');
  await pass(MINUTE);

  expect(server.received(planApi.tick).map(({ body }) => body)).toEqual([
    { date: '2027-01-06', done: true },
    { date: '2027-01-07', done: true },
  ]);
});

test('a second press undoes a tick that is not stored yet', async () => {
  await openApp(server.team.patient);
  const checkbox = await task();

  fireEvent.press(checkbox);
  fireEvent.press(checkbox);
  await pass(1000);

  expect(server.received(planApi.tick).map(({ body }) => body.done)).toEqual([true, false]);
});

test('a tick that the device cannot store is withdrawn', async () => {
  await openApp(server.team.patient);
  await task();
  await pass(2000);
  jest.spyOn(phone.stored, 'set').mockImplementation((key) => {
    if (key.startsWith('outbox/')) throw new Error('Storage is full');
  });

  await userEvent.press(await task());
  await pass(FRAME_MS);

  expect(screen.getByText(i18n.t('plan.ticks.notStored'))).toBeOnTheScreen();
  expect(await task()).not.toBeChecked();
});

test("yesterday's list ticks yesterday", async () => {
  await openApp(server.team.patient, '/plan');

  await userEvent.press(await screen.findByRole('tab', { name: 'Yesterday' }));
  await userEvent.press(await task());
  await pass(1000);

  expect(server.diary.ticks).toMatchObject([{ date: '2027-01-05', done: true }]);
});

test('a tick for a task that was stopped meanwhile is set aside with its reason', async () => {
  await openApp(server.team.patient);
  const stale = await task();
  server.diary.items[0].stoppedOn = '2027-01-04';

  await userEvent.press(stale);

  expect(await screen.findByText(/was not on your plan on that day/)).toBeOnTheScreen();
  expect(await task()).not.toBeChecked();
});

test("the caregiver's emergency screen has the medicines with no network", async () => {
  const course = { startsOn: '2027-01-01', endsOn: null, stoppedOn: null };
  const doses = { morning: 0, afternoon: 0, night: 0.5 };
  server.prescriptions.push({ ...course, drug: { name: 'warfarin' }, strength: '5 mg', doses });
  await openApp(server.team.caregiver);
  await screen.findByText(/Warfarin/);
  await pass(2000);
  await setNetwork('offline');
  await restartApp();

  await userEvent.press(await screen.findByRole('button', { name: 'Emergency' }));

  await screen.findByText('Tell the ambulance');
  expect(screen.getByText('Warfarin 5 mg')).toBeOnTheScreen();
  expect(screen.getByText('0-0-½')).toBeOnTheScreen();
});
