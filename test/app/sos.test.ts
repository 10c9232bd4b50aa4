import { incidentsApi } from '@dilasa/core/incidents';
import { MINUTE, SECOND } from '@dilasa/core/time';
import { describe, expect, jest, test } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  changeIncident,
  deviceSimulator,
  meanwhile,
  openApp,
  openIncident,
  pass,
  phone,
  Refused,
  server,
  setNetwork,
} from './support';
import { NO_CONNECTION, press, statuses } from './support/sos';

/** As a screen reader does it. */
const activateSos = () =>
  meanwhile(() => fireEvent(screen.getByRole('button', { name: /^SOS/ }), 'accessibilityAction'));

describe('with a server', () => {
  test('a long press on SOS starts a countdown', async () => {
    await openApp(server.team.patient);

    await meanwhile(() => fireGestureHandler(getByGestureTestId('sos-hold')));

    expect(statuses()).toEqual(['countdown']);
  });

  test('a fall during a manual countdown is sent as an SOS of its own', async () => {
    await openApp(server.team.patient);
    await activateSos();

    await meanwhile(deviceSimulator.fall);

    const requests = server.received(incidentsApi.open).map(({ body }) => body);
    const fallSos = requests.find(({ trigger }) => trigger === 'fall');
    expect(fallSos.id).not.toBe(server.incidents[0].id);
    expect(screen.getByText('Your SOS is sent.')).toBeOnTheScreen();
  });

  test('silence raises the SOS with the symptoms chosen so far, then urges the ambulance', async () => {
    await openApp(server.team.patient);
    await activateSos();
    await press('Chest pain', 'checkbox');

    await pass(30 * SECOND);
    expect(server.incidents).toMatchObject([{ status: 'raised', symptoms: ['chest_pain'] }]);
    expect(screen.getByText('Your SOS is sent.')).toBeOnTheScreen();

    await pass(MINUTE);
    expect(screen.getByText('Nobody has answered yet. Call the ambulance.')).toBeOnTheScreen();
  });

  test('the last known location goes at once, and a fresh one follows', async () => {
    phone.permissions.location = 'granted';
    await openApp(server.team.patient);
    phone.position = new Promise((resolve) =>
      setTimeout(resolve, 8 * SECOND, { latitude: 27, longitude: 76 }),
    );

    await activateSos();
    await press('Send SOS now');
    expect(server.incidents).toMatchObject([{ status: 'raised', lat: 26.9124 }]);

    await pass(8 * SECOND);
    expect(server.incidents).toMatchObject([{ lat: 27, lng: 76 }]);
  });

  test('a location request that never settles delays nothing', async () => {
    phone.permissions.location = 'granted';
    phone.position = new Promise(() => {});
    await openApp(server.team.patient);

    await activateSos();
    await press('Send SOS now');

    expect(server.incidents).toMatchObject([{ status: 'raised', lat: null }]);
  });

  test('a server error is tried again with the same id, and nothing is dialled', async () => {
    server.on(incidentsApi.open, (state, { body }) => {
      if (server.received(incidentsApi.open).length < 3) throw new Refused('server_error');
      return openIncident(state, body);
    });
    await openApp(server.team.patient);

    await activateSos();
    await pass(6 * SECOND);

    expect(new Set(server.received(incidentsApi.open).map(({ body }) => body.id)).size).toBe(1);
    expect(statuses()).toEqual(['countdown']);
    expect(phone.dialled).toEqual([]);
  });

  test('help is still sent after a Cancel whose answer was lost', async () => {
    await openApp(server.team.patient);
    await activateSos();
    await setNetwork('silent');
    await press('Cancel SOS');
    changeIncident(server, server.incidents[0], { status: 'cancelled' });
    await pass(5 * SECOND);

    server.setNetwork('online');
    await press('Send help');

    expect(statuses()).toEqual(['raised', 'cancelled']);
  });

  test('Send withdraws a Cancel that is still waiting for a slow server', async () => {
    await openApp(server.team.patient);
    server.on(incidentsApi.open, async (state, { body }) => {
      await new Promise((resolve) => setTimeout(resolve, SECOND));
      return openIncident(state, body);
    });
    await activateSos();

    await press('Cancel SOS');
    await press('Send SOS now');
    await pass(5 * SECOND);

    expect(statuses()).toEqual(['raised']);
    expect(server.received(incidentsApi.change)).toEqual([]);
  });
});

describe('without a server', () => {
  test('silence opens the dialler at 5 seconds, though the phone says that it cannot dial', async () => {
    jest.mocked(Linking.canOpenURL).mockResolvedValue(false);
    await openApp(server.team.patient);
    await setNetwork('silent');

    await activateSos();
    await pass(3 * SECOND);
    await press('Send SOS now');
    await pass(2 * SECOND - 1);
    expect(phone.dialled).toEqual([]);
    await pass(1);

    expect(phone.dialled).toEqual(['108']);
    expect(screen.getByText(NO_CONNECTION)).toBeOnTheScreen();
    expect(screen.getByText('108')).toBeOnTheScreen();
  });

  test('an offline phone dials at once, and only Try again ever sends the SOS', async () => {
    await openApp(server.team.patient);
    await setNetwork('offline');
    jest.mocked(NetInfo.fetch).mockResolvedValueOnce({ isConnected: false });

    await activateSos();
    expect(phone.dialled).toEqual(['108']);

    await setNetwork('online');
    await pass(MINUTE);
    expect(statuses()).toEqual([]);

    await press('Try again');
    expect(statuses()).toEqual(['raised']);
  });

  test('a session that has lapsed still ends in the dialler', async () => {
    server.on(incidentsApi.open, () => {
      throw new Refused('unauthenticated');
    });
    await openApp(server.team.patient);

    await activateSos();

    expect(phone.dialled).toEqual(['108']);
  });
});
