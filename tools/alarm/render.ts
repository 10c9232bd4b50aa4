// Writes assets/alarm.wav: one loop of the SOS alarm.
import { writeFileSync } from 'node:fs';
import { encodeWav } from '../wav';

const SAMPLE_RATE = 16_000;
const LOOP_SECONDS = 1.6;
const PULSE_SECONDS = 0.14;
const FADE_SECONDS = 0.015;

/** Three pulses, then two, as a ward monitor sounds its most urgent alarm. */
const PULSES = [
  { startsAt: 0, hertz: 880 },
  { startsAt: 0.2, hertz: 880 },
  { startsAt: 0.4, hertz: 880 },
  { startsAt: 0.8, hertz: 1175 },
  { startsAt: 1, hertz: 1175 },
];

/** Overtones carry on a small speaker, and the fundamental reaches older ears. */
const HARMONICS = [0.7, 0.3, 0.25];

function sampleAt(seconds: number): number {
  const pulse = PULSES.find(
    ({ startsAt }) => seconds >= startsAt && seconds < startsAt + PULSE_SECONDS,
  );
  if (!pulse) return 0;
  const age = seconds - pulse.startsAt;
  const loudness = Math.min(1, age / FADE_SECONDS, (PULSE_SECONDS - age) / FADE_SECONDS);
  const phase = 2 * Math.PI * pulse.hertz * age;
  return (
    loudness *
    HARMONICS.reduce((sum, level, index) => sum + level * Math.sin(phase * (index + 1)), 0)
  );
}

const samples = Float32Array.from({ length: LOOP_SECONDS * SAMPLE_RATE }, (_, index) =>
  sampleAt(index / SAMPLE_RATE),
);
writeFileSync('assets/alarm.wav', encodeWav(samples, SAMPLE_RATE));
