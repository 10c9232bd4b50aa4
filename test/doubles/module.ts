import { randomUUID } from 'node:crypto';
import type { TrainingModule } from '@dilasa/core/training';

/** A short lesson with one of every part. */
export const shortModule = (title: string): TrainingModule => ({
  id: randomUUID(),
  title,
  group: 'everyday',
  icon: 'book',
  minutes: 5,
  body: 'A few habits give a true reading.',
  goals: ['Place the cuff'],
  videoUrl: '/api/media/video.mp4',
  posterUrl: '/api/media/poster.webp',
  steps: [
    { id: 'sit', title: 'Seat them well', points: ['Use a chair.'], pictureUrl: '/sit.webp' },
  ],
  dos: ['Measure twice.'],
  donts: ['Do not talk.'],
  callAmbulance: ['They faint.'],
  callCareTeam: ['They are dizzy.'],
  recap: ['Cuff level with the heart.'],
  questions: [
    {
      id: 'chai',
      situation: 'They have just had chai.',
      options: [
        { id: 'now', text: 'Measure now', why: 'Chai raises BP.' },
        { id: 'wait', text: 'Wait 30 minutes', why: 'It has worn off by then.' },
      ],
      right: 'wait',
    },
  ],
  alerts: [],
  sources: [{ title: 'A guideline', url: 'https://example.org' }],
  progress: {},
  completedAt: null,
});
