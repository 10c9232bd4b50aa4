import { dayOf, MINUTE } from '@dilasa/core/time';
import { videoApi } from '@dilasa/core/video';
import { WEB_APP_FOLDER } from '@dilasa/server/paths';
import { appointmentsOf, book, inMinutes, startTomorrowAt } from '../support/appointments';
import { createCareTeam } from '../support/people';
import { startTestServer } from '../support/server';
import { test as base, DESK, expect, expectAccessible } from './support';

/** Serves the production build, because the dev entry point passes a stand-in `VideoRoom`. */
const test = base.extend({
  async server({}, provide) {
    const server = await startTestServer({ settings: { webRoot: WEB_APP_FOLDER } });
    await provide(server);
    await server.close();
  },

  /** The production `TokenStore` reads `localStorage`. */
  open: ({ open, server }, provide) =>
    provide((person, path, device) => {
      const localStorage = person ? [{ name: 'token', value: person.token }] : [];
      const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
      return open(person, path, { ...device, storageState });
    }),
});

const MEDIA_ALLOWED = { permissions: ['camera', 'microphone'] };

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
const getJoinButton = (page) => getButton(page, /^Join the call with/);

async function expectVideoFrames(page, sender) {
  const getFrameCount = () =>
    page
      .getByLabel(`Video of ${sender.name}`)
      .evaluate((video) => video.getVideoPlaybackQuality().totalVideoFrames);
  const initialFrameCount = await getFrameCount();
  await expect.poll(getFrameCount).toBeGreaterThan(initialFrameCount + 1);
}

test('acceptance check 7: enrolment schedules a teleconsult 30 days later', async ({
  open,
  server,
}) => {
  server.clock.set('2040-03-01T09:00:00+05:30');
  const team = await createCareTeam(server);

  const patient = await open(team.patient);
  await getButton(patient, /31 Mar.*10:00 am.*Video consult · Dr\. Meera Iyer/).click();

  await expect(patient.getByRole('dialog')).toContainText('Booked automatically every 30 days');
  const [consult] = await appointmentsOf(team.patient);
  expect(consult).toMatchObject({ kind: 'teleconsult', autoScheduled: true });
  expect(dayOf(consult.startAt)).toBe('2040-03-31');
});

test('acceptance check 8: 10 minutes before a teleconsult, Join opens video with the cardiologist', async ({
  open,
  server,
  team,
}) => {
  await book(team, inMinutes(server, 10));
  const [patient, doctor] = await Promise.all([
    open(team.patient, '/care/appointments', MEDIA_ALLOWED),
    open(team.cardiologist, '/schedule', { ...DESK, ...MEDIA_ALLOWED }),
  ]);

  await getJoinButton(patient).click();
  await expect(patient.getByText('Waiting for Dr. Meera Iyer')).toBeVisible();
  await getJoinButton(doctor).click();

  await expectVideoFrames(patient, team.cardiologist);
  await expectVideoFrames(doctor, team.patient);
  await expect(doctor.getByText('Latest readings')).toBeVisible();

  await test.step('mute and camera off reach the other participant', async () => {
    await getButton(doctor, 'Mute').click();
    await getButton(doctor, 'Camera off').click();
    await expect(patient.getByText('Muted')).toBeVisible();
    await expect(patient.getByText('Their camera is off.')).toBeVisible();
  });

  await test.step('video resumes after leave and rejoin', async () => {
    await getButton(patient, 'Leave').click();
    await expect(doctor.getByText('Waiting for Ramesh Sharma')).toBeVisible();
    await getButton(patient, 'Rejoin').click();
    await expectVideoFrames(doctor, team.patient);
  });
});

test('Join enables without a refresh between 11 and 10 minutes before the start', async ({
  open,
  server,
  team,
}) => {
  startTomorrowAt(server, 12);
  await book(team, inMinutes(server, 11));
  const patient = await open(team.patient, '/care/appointments');
  await expect(getJoinButton(patient)).toBeDisabled();

  server.clock.advance(MINUTE);
  await patient.clock.setSystemTime(Date.now() + MINUTE);

  await expect(getJoinButton(patient)).toBeEnabled();
});

test('a denied camera permission is explained, and the call continues with audio', async ({
  open,
  server,
  team,
}) => {
  const { roomName } = await book(team, inMinutes(server, 5));

  const patient = await open(team.patient, `/call/${roomName}`, { permissions: ['microphone'] });

  await expect(patient.getByRole('alert')).toContainText('The camera is blocked');
  await expect(patient.getByText('Waiting for Dr. Meera Iyer')).toBeVisible();
  await expectAccessible(patient);
});

test("a phone's ticket link opens the room in a signed-out browser", async ({
  open,
  server,
  team,
}) => {
  const { roomName } = await book(team, inMinutes(server, 5));
  const { ticket } = await team.patient.call(videoApi.issueTicket, { params: { id: roomName } });

  const room = await open(null, `/room#ticket=${ticket}&language=en`, MEDIA_ALLOWED);

  await expect(room.getByText('Waiting for Dr. Meera Iyer')).toBeVisible();
  await expect(room.getByLabel('Your own picture')).toBeVisible();
});

test("the care manager books a free slot, and it reaches the patient's open list", async ({
  open,
  server,
  team,
}) => {
  const getInstant = startTomorrowAt(server, 9);
  await book(team, getInstant(0, 10));
  const [patient, manager] = await Promise.all([
    open(team.patient, '/care/appointments'),
    open(team.careManager, '/schedule', DESK),
  ]);

  await getButton(manager, 'Book an appointment').click();
  const sheet = manager.getByRole('dialog');
  await getButton(sheet, /Ramesh Sharma/).click();
  await sheet.getByRole('radio', { name: 'Coaching' }).click();
  const firstSlot = sheet
    .getByRole('radiogroup', { name: 'Free times' })
    .getByRole('radio')
    .first();
  await expect(firstSlot).toHaveAccessibleName('10:15 am');
  await firstSlot.click();
  await expectAccessible(manager);
  await getButton(sheet, /^Book for/).click();

  await expect(getButton(manager, /Ramesh Sharma.*10:15 am · Coaching/)).toBeVisible();
  await expect(getButton(patient, /10:15 am.*Coaching · Kavita Menon/)).toBeVisible();
});
