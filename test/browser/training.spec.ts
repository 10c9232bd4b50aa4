import { meApi } from '@dilasa/core/people';
import { trainingApi } from '@dilasa/core/training';
import { reading, saveReadings } from '../support/readings';
import { DESK, expect, expectAccessible, test } from './support';

const WORDS = {
  en: { watch: 'Watch the video', resume: 'Resume from', complete: 'Mark complete' },
  hi: { watch: 'वीडियो देखें', resume: 'से आगे देखें', complete: 'पाठ पूरा कर लिया' },
};

const modulesOf = async (person) => (await person.call(trainingApi.list)).items;
const bpLesson = async (person) =>
  (await modulesOf(person)).find(({ videoUrl }) => videoUrl.includes('measuring-bp'));

const button = (page, name) => page.getByRole('button', { name });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const videoTime = (page) => page.locator('video').evaluate((video) => video.currentTime);

for (const [language, words] of Object.entries(WORDS)) {
  test(`a lesson is resumed in another browser, completed, and seen by the care manager (${language})`, async ({
    open,
    team,
  }) => {
    await team.caregiver.call(meApi.change, { body: { language } });
    const { title, steps, questions } = await bpLesson(team.caregiver);

    const phone = await open(team.caregiver, '/learn');
    await button(phone, title).click();
    await button(phone, words.watch).click();
    await expect.poll(() => videoTime(phone)).toBeGreaterThan(0.2);
    await phone.locator('video').evaluate((video) => {
      video.currentTime = 31;
      video.pause();
    });
    await heading(phone, steps[3].title).evaluate((step) => step.scrollIntoView());
    await expect
      .poll(async () => (await bpLesson(team.caregiver)).progress)
      .toMatchObject({ videoSeconds: { value: 31 }, place: { value: steps[3].id } });
    await phone.close();

    const other = await open(team.caregiver);
    await button(other, title).click();
    await expect(heading(other, steps[3].title)).toBeInViewport();
    await button(other, words.resume).filter({ hasText: '0:31' }).click();
    await expect.poll(() => videoTime(other)).toBeGreaterThan(31);

    for (const { options } of questions) {
      const answer = other.getByRole('radio', { name: options[0].text });
      await answer.click();
      await expect(answer).toContainText(options[0].why);
    }
    await button(other, words.complete).click();
    await expectAccessible(other);

    const desk = await open(team.careManager, `/patients/${team.patient.id}?section=people`, DESK);
    await button(desk, '1 of 9 lessons done').click();
    await expect(desk.getByText(/Done .* 1 of 3 answers right/)).toBeVisible();
  });
}

test('a lesson reads whole with no network, and its progress arrives later', async ({
  open,
  team,
}) => {
  const { id, title, steps, recap, questions } = await bpLesson(team.caregiver);
  for (const other of await modulesOf(team.caregiver)) {
    if (other.id !== id) await team.caregiver.call(trainingApi.complete, { params: other });
  }
  const page = await open(team.caregiver, '/learn');
  await expect(page.getByText('8 of 9 done')).toBeVisible();
  await page.context().setOffline(true);

  await button(page, title).first().click();
  await button(page, 'Watch the video').click();
  await expect(page.getByText('The video could not load')).toBeVisible();
  for (const line of [steps[0].points[0], recap[0], 'Call 108 now if']) {
    await expect(page.getByText(line)).toBeVisible();
  }
  await page.getByRole('radio', { name: questions[0].options[1].text }).click();
  await button(page, 'Mark complete').click();
  await expect(heading(page, 'Well done, Priya.')).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByText('Progress saved on this phone')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => bpLesson(team.caregiver))
    .toMatchObject({
      completedAt: expect.any(String),
      progress: { answers: { chai: { value: 'wait' } } },
    });
});

/** Runs in the page: headless Chromium has no voices, so this one notes what it is given to say. */
function installEnglishVoice() {
  window.spoken = [];
  window.SpeechSynthesisUtterance = Object;
  speechSynthesis.getVoices = () => [{ voiceURI: 'test', lang: 'en-IN' }];
  speechSynthesis.speak = ({ text }) => window.spoken.push(text);
  speechSynthesis.cancel = () => (window.spoken = []);
}

test('an alert opens its lesson at the step that explains it, which can be heard', async ({
  open,
  team,
}) => {
  await saveReadings(team.patient, reading('glucose', 62));
  const page = await open(team.caregiver);
  await page.evaluate(installEnglishVoice);

  await button(page, 'Learn: Oxygen, sugar and weight').click();
  await expect(heading(page, 'Treat low sugar')).toBeInViewport();

  await button(page, 'Listen').click();
  await expect.poll(() => page.evaluate(() => window.spoken[0])).toBe('Treat low sugar');
  await button(page, 'Back').click();
  await expect.poll(() => page.evaluate(() => window.spoken)).toEqual([]);
});
