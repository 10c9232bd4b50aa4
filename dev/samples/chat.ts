// Invented conversations, model-written. They are not medical advice.
import { DAY, HOUR, MINUTE } from '@dilasa/core/time';
import type { PatientKey, SampleKey } from './people';

export type SampleMessage = [ageMs: number, sender: SampleKey, text: string];

/** Three weeks of daily reports, so that the thread is longer than one page. */
const walkReports = Array.from({ length: 21 }, (_, dayIndex): SampleMessage[] => {
  const ageMs = (25 - dayIndex) * DAY;
  const minutes = 10 + Math.floor(dayIndex / 2);
  const reply = dayIndex % 2 === 0 ? 'Good. The same again tomorrow.' : 'Well done. Add a minute.';
  return [
    [ageMs, 'ramesh', `Walked ${minutes} minutes today.`],
    [ageMs - 25 * MINUTE, 'kavita', reply],
  ];
}).flat();

/** Each thread's messages, oldest first. */
export const sampleThreads: { patient: PatientKey; messages: SampleMessage[] }[] = [
  {
    patient: 'ramesh',
    messages: [
      [26 * DAY, 'anita', 'Namaste Ramesh ji. Write here whenever you have a question for us.'],
      ...walkReports,
      [26 * HOUR, 'ramesh', 'There is a wedding in the family on Sunday. What can I eat there?'],
      [25 * HOUR, 'kavita', 'Take roti, dal and salad. Leave the pickle, papad and fried snacks.'],
      [3 * HOUR, 'ramesh', 'Thank you. The hall is on the first floor. May I take the stairs?'],
      [50 * MINUTE, 'meera', 'Yes, slowly. Stop and rest if you feel breathless.'],
      [35 * MINUTE, 'anita', 'Do carry your night medicines with you. Enjoy the wedding!'],
    ],
  },
  {
    patient: 'farida',
    messages: [
      [4 * HOUR, 'farida', 'The BP cuff makes a hissing sound and shows an error.'],
      [3 * HOUR, 'anita', 'It must be leaking. We will send a new one this week.'],
      [20 * MINUTE, 'farida', 'Please send it after 4 pm, when Sameer is at home.'],
    ],
  },
  {
    patient: 'kamla',
    messages: [
      [2 * DAY, 'kavita', 'नमस्ते कमला जी। शाम की सैर कैसी चल रही है?'],
      [95 * MINUTE, 'kamla', 'रोज़ 15 मिनट टहल रही हूँ।'],
      [94 * MINUTE, 'kamla', 'सोमवार को व्रत है। उस दिन शुगर की दवा कैसे लूँ?'],
    ],
  },
  {
    patient: 'subir',
    messages: [[DAY, 'anita', 'Subir ji, we have had no reading from you lately. Is all well?']],
  },
  {
    patient: 'bhavesh',
    messages: [
      [3 * DAY, 'bhavesh', 'Two weeks without gutka today.'],
      [3 * DAY - HOUR, 'kavita', 'That is a big step, Bhavesh. Keep saunf at hand for cravings.'],
    ],
  },
  {
    patient: 'venkat',
    messages: [[70 * MINUTE, 'venkat', 'Can my next blood sample be collected at home?']],
  },
];
