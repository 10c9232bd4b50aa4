import { fireEvent, screen } from '@testing-library/react-native';
import { meanwhile } from './app';
import { server } from './server';

export const NO_CONNECTION = 'No connection — calling ambulance line';

/** Takes no time, unlike `userEvent`, so that a test can count milliseconds. */
export const press = (name: string | RegExp, role = 'button') =>
  meanwhile(() => fireEvent.press(screen.getByRole(role, { name })));

/** Of the server's incidents, newest first. */
export const statuses = () => server.incidents.map(({ status }) => status);
