import { readdirSync } from 'node:fs';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { common, errors, patients, ui } from '@/i18n/en';
import { openApp, pass, server } from './support';
import {
  createAppointment,
  createEscalation,
  createIncident,
  createOrder,
} from './support/route-records';

const MEMBERS = {
  patient: 'patient',
  caregiver: 'caregiver',
  clinician: 'cardiologist',
  manager: 'careManager',
};

const CALL_ROUTE = '/call/[id]';
const PATIENT_PAGE = { heading: 'Ramesh Sharma', text: /moderate risk/i };
const STAFF_THREAD = { heading: 'Ramesh Sharma', text: 'With the care team' };

/** Every route needs an entry. `text` distinguishes screens that share a `heading`. */
const EXPECTED_SCREENS = {
  '/+not-found': { text: errors.notFound.title },
  '/settings': { heading: 'Settings' },
  '/ as patient': { heading: "Today's tasks" },
  '/ as caregiver': { heading: 'Ramesh has no readings yet.' },
  '/ as cardiologist': { heading: 'Patients' },
  '/ as careManager': { heading: 'Incidents' },

  '/add-reading': { heading: 'What did you measure?' },
  '/add-reading/[vital]': { heading: 'Blood pressure', text: 'Upper (SYS)' },
  '/care': { heading: 'Your care' },
  '/care/appointments': { heading: 'Coming up' },
  '/care/chat': { heading: 'Your care team', text: /not for emergencies/i },
  '/care/orders': { heading: 'All orders' },
  '/care/orders/[id]': { heading: 'Medicine order', text: 'Aspirin' },
  '/care/orders/new': { heading: 'New order' },
  '/plan': { heading: 'Your plan' },
  '/vitals': { heading: 'Your devices' },

  '/course-complete': { heading: 'Well done, Priya.' },
  '/emergency': { heading: 'Tell the ambulance' },
  '/first-aid': { heading: 'What to do now' },
  '/first-aid/[card]': { heading: 'Awake, with chest pain' },
  '/first-aid/cpr': { heading: 'Start CPR' },
  '/first-aid/practice': { heading: 'Keep the CPR beat' },
  '/history/[id]': { heading: 'Blood pressure', text: 'No readings in 30 days' },
  '/learn': { heading: 'Caring for Ramesh' },
  '/lessons/[id]': { heading: 'Measuring BP' },

  '/alerts': { heading: 'Alerts' },
  '/alerts/[id]': PATIENT_PAGE,
  '/incidents': { heading: 'Incidents' },
  '/incidents/[id]': { heading: 'Emergency card' },
  '/messages': { heading: 'Messages' },
  '/messages/[id]': STAFF_THREAD,
  '/patients': { heading: 'Patients' },
  '/patients/[id]': PATIENT_PAGE,
  '/patients/[id]/audit': { heading: 'Audit trail' },
  '/patients/[id]/chat': STAFF_THREAD,
  '/patients/[id]/edit': { heading: 'Ramesh Sharma', text: 'Edit' },
  '/patients/[id]/order': { heading: 'New order' },
  '/patients/[id]/orders/[orderId]': { heading: 'Ramesh Sharma', text: 'Medicine order' },
  '/patients/enrol': { heading: 'Enrol a patient' },
  '/patients/staff': { heading: 'Cardiologists' },
  '/queues': { heading: 'Queues' },
  '/queues/[id]': PATIENT_PAGE,
  '/queues/escalations/[id]': { heading: 'Ramesh Sharma', text: 'Replace the cuff' },
  '/queues/orders/[id]': { heading: 'Ramesh Sharma', text: 'Confirm order' },
  '/schedule': { heading: 'Schedule' },
  '/schedule/[id]': { heading: 'Ramesh Sharma', text: 'Routine check-up' },
};

const FAILURE_TEXTS = [
  errors.crash.title,
  errors.call.not_found,
  patients.gone.title,
  ui.notLoaded,
];

/** Each route file, once for each group that it belongs to. */
const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .flatMap((file) => {
    const groups = /^\((.+?)\)/.exec(file)?.[1].split(',') ?? ['patient'];
    const path = `/${file.replace(/\(.+?\)\//g, '').replace(/\/?(index)?\.tsx$/, '')}`;
    return groups.map((group) => [path, MEMBERS[group]]);
  });

/** Fills each parameter of `path` with an existing record's id, by default the patient's. */
const buildHref = (path: string) =>
  path
    .replace('[vital]', 'blood_pressure')
    .replace('[card]', 'chest-pain')
    .replace(/(?<=lessons\/)\[id]/, server.modules[0].id)
    .replace(/(?<=incidents\/)\[id]/, createIncident)
    .replace(/(?<=(schedule|call)\/)\[id]/, createAppointment)
    .replace(/(?<=orders\/)\[id]/, createOrder)
    .replace('[orderId]', createOrder)
    .replace(/(?<=escalations\/)\[id]/, createEscalation)
    .replace('[id]', server.team.patient.id);

const screenRoutes = routes.filter(([path]) => path !== CALL_ROUTE);
const callRoutes = routes.filter(([path]) => path === CALL_ROUTE);

test.each(screenRoutes)('%s shows its screen to a %s', async (path, member) => {
  const expected = EXPECTED_SCREENS[path] ?? EXPECTED_SCREENS[`${path} as ${member}`];
  if (!expected) throw new Error(`EXPECTED_SCREENS has no entry for ${path}`);
  const consoleError = jest.spyOn(console, 'error');
  if (path === '/course-complete') {
    for (const module of server.modules) module.completedAt = new Date().toISOString();
  }

  await openApp(server.team[member], buildHref(path));
  await pass(1000);

  const { heading, text } = expected;
  if (heading) expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  if (text) expect(screen.getByText(text)).toBeOnTheScreen();
  expect(FAILURE_TEXTS.filter((failure) => screen.queryByText(failure))).toEqual([]);
  expect(screen.queryByLabelText(common.loading)).not.toBeOnTheScreen();
  expect(consoleError).not.toHaveBeenCalled();
});

test.each(callRoutes)('%s opens the room in the in-app browser for a %s', async (path, member) => {
  await openApp(server.team[member], buildHref(path));
  await pass(1000);

  expect(jest.mocked(openBrowserAsync).mock.calls).toEqual([
    [expect.stringContaining('/room#ticket='), expect.anything()],
  ]);
});
