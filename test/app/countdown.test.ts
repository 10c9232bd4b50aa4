import { randomUUID } from 'node:crypto';
import { HOUR, SECOND } from '@dilasa/core/time';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  deviceSimulator,
  meanwhile,
  openApp,
  openIncident,
  pass,
  phone,
  restartApp,
  server,
  setNetwork,
} from './support';
import { NO_CONNECTION, press, statuses } from './support/sos';

const prompt = () => screen.queryByText('Are you OK?');

beforeEach(async () => {
  phone.permissions.location = 'granted';
  await openApp(server.team.patient);
});

test('a countdown that the server opened rings, gets the location and outlasts a restart', async () => {
  await meanwhile(() => openIncident(server, { id: randomUUID(), trigger: 'erratic_hr' }));
  expect(phone.audio.play).toHaveBeenCalled();
  expect(server.incidents).toMatchObject([{ lat: 26.9124 }]);

  await pass(10 * SECOND);
  await restartApp();
  expect(await screen.findByText('20')).toBeOnTheScreen();

  await press('Send help');
  expect(statuses()).toEqual(['raised']);
});

describe('"I\'m OK" that cannot reach the server', () => {
  beforeEach(async () => {
    await meanwhile(deviceSimulator.fall);
    await setNetwork('offline');
    await press("I'm OK");
    await pass(5 * SECOND);
  });

  test('never looks cancelled, dials nothing, and shows the SOS that the server raised', async () => {
    expect(screen.getByText('Not cancelled yet')).toBeOnTheScreen();
    await press('Close');
    await pass(30 * SECOND);
    expect(screen.getByText('SOS · Not cancelled yet')).toBeOnTheScreen();

    await setNetwork('online');

    expect(await screen.findByText('Your SOS is sent.')).toBeOnTheScreen();
    expect(phone.dialled).toEqual([]);
  });

  test('gets through when the connection returns in time', async () => {
    await setNetwork('online');

    expect(statuses()).toEqual(['cancelled']);
  });
});

describe('with no server, the phone', () => {
  beforeEach(() => setNetwork('offline'));

  test('counts a fall down itself, tries for 5 seconds, then dials', async () => {
    await meanwhile(deviceSimulator.fall);
    await pass(34 * SECOND);
    expect(prompt()).toBeOnTheScreen();
    expect(phone.dialled).toEqual([]);

    await pass(SECOND);

    expect(screen.getByText(NO_CONNECTION)).toBeOnTheScreen();
    expect(phone.dialled).toEqual(['108']);
  });

  test('hands its countdown to a server that returns, and keeps the first deadline', async () => {
    await meanwhile(deviceSimulator.fall);
    await pass(20 * SECOND);
    await setNetwork('online');
    expect(statuses()).toEqual(['countdown']);

    await pass(12 * SECOND);

    expect(statuses()).toEqual(['raised']);
  });

  test('notices an erratic heart rate, then rests as the server would', async () => {
    await meanwhile(deviceSimulator.erraticRate);
    await pass(5 * SECOND);
    await press("I'm OK");
    await pass(5 * SECOND);
    await press('Close');

    await meanwhile(deviceSimulator.erraticRate);
    await pass(5 * SECOND);
    expect(prompt()).not.toBeOnTheScreen();

    await meanwhile(deviceSimulator.fall);
    expect(prompt()).toBeOnTheScreen();
  });

  test('asks again, rather than dial, on waking long after the deadline', async () => {
    await meanwhile(deviceSimulator.fall);
    jest.setSystemTime(Date.now() + HOUR);

    await pass(40 * SECOND);

    expect(prompt()).toBeOnTheScreen();
    expect(phone.dialled).toEqual([]);
  });
});
