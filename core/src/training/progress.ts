import { z } from 'zod';
import { instantInput, instantSchema } from '../api';
import { MINUTE } from '../time';
import { contentIdSchema } from './content';

/** A report dated further ahead is refused, as it would outrank every honest one until then. */
export const REPORT_CLOCK_TOLERANCE = 5 * MINUTE;

const MAX_VIDEO_SECONDS = 3600;

function progressStampedBy<At extends z.ZodType<string, string>>(at: At) {
  const stamped = <Value extends z.ZodType>(value: Value) => z.object({ value, at });
  return z
    .object({
      /** The step or closing section being read. */
      place: stamped(contentIdSchema),
      videoSeconds: stamped(z.number().min(0).max(MAX_VIDEO_SECONDS)),
      /** The option chosen, by question. */
      answers: z.record(contentIdSchema, stamped(contentIdSchema)),
    })
    .partial();
}

/** Each part carries the time that it was made, so reports may arrive in any order, or twice. */
export const progressSchema = progressStampedBy(instantSchema);
export type Progress = z.infer<typeof progressSchema>;

export const progressReportSchema = progressStampedBy(instantInput);

interface Stamped {
  value: string | number;
  at: string;
}

// A tie goes to the greater value, so that every device settles on the same one.
const outranks = (one: Stamped, other: Stamped | undefined) =>
  !other || one.at > other.at || (one.at === other.at && one.value > other.value);

/** Keeps the newer of each part. The phone and the server both merge with this. */
export function mergeProgress(known: Progress, report: Progress): Progress {
  const { place, videoSeconds, answers = {} } = report;
  const merged = { ...known };
  if (place && outranks(place, known.place)) merged.place = place;
  if (videoSeconds && outranks(videoSeconds, known.videoSeconds)) {
    merged.videoSeconds = videoSeconds;
  }
  for (const [question, answer] of Object.entries(answers)) {
    if (outranks(answer, known.answers?.[question])) {
      merged.answers = { ...merged.answers, [question]: answer };
    }
  }
  return merged;
}

/** When the newest part was made; undefined for a lesson not yet begun. */
export function lastActiveAt({ place, videoSeconds, answers = {} }: Progress) {
  const parts = [place, videoSeconds, ...Object.values(answers)];
  return parts
    .flatMap((part) => part?.at ?? [])
    .sort()
    .at(-1);
}
