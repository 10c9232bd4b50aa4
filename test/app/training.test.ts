import { trainingApi } from '@dilasa/core/training';
import { expect, jest, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { meanwhile, openApp, pass, phone, restartApp, server, setNetwork } from './support';

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
const openLesson = () => openApp(server.team.caregiver, `/lessons/${server.modules[0].id}`);

test('a video resumes where it was left, and reports where it is paused', async () => {
  server.modules[0].progress.videoSeconds = { value: 31, at: '2026-01-01T00:00:00.000Z' };
  const video = Object.assign(phone.video, { duration: 60, currentTime: 31, seekBy: jest.fn() });
  await openLesson();

  await press('Resume from 0:31');
  await meanwhile(() => video.emit('statusChange', { status: 'readyToPlay' }));
  expect(video.seekBy).toHaveBeenCalledWith(31);

  video.currentTime = 44.6;
  await meanwhile(() => video.emit('playingChange', { isPlaying: false }));
  expect(server.modules[0].progress.videoSeconds.value).toBe(44);
});

test('progress made offline outlasts a restart, and is sent as one report', async () => {
  await openLesson();
  await screen.findByText('Use a chair.');
  await setNetwork('offline');
  await press(/Measure now/, 'radio');
  await press(/Wait 30 minutes/, 'radio');
  await press('Mark complete');
  await pass(2000);

  await restartApp();
  expect(await screen.findByText('1/2')).toBeOnTheScreen();

  await setNetwork('online');
  await pass(2000);
  expect(server.received(trainingApi.report)).toHaveLength(1);
  expect(server.modules[0]).toMatchObject({
    completedAt: expect.any(String),
    progress: { answers: { chai: { value: 'wait' } } },
  });
});

test('the CPR beat goes on when a phone call keeps the speaker', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.audio.play.mockImplementation(() => {
    throw new Error('The audio session is in use');
  });
  await openApp(server.team.caregiver, '/first-aid/cpr');

  await pass(5000);

  expect(screen.getByText('Beat running for 0:05')).toBeOnTheScreen();
  expect(warn).toHaveBeenCalledWith('A sound could not play', expect.any(Error));
});
