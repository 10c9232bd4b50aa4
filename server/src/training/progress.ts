import { elapsed } from '@dilasa/core/time';
import {
  lastActiveAt,
  mergeProgress,
  REPORT_CLOCK_TOLERANCE,
  type Lesson,
  type Progress,
  type TrainingModule,
} from '@dilasa/core/training';
import { and, eq } from 'drizzle-orm';
import { announceChange, circleOf } from '../access/circle';
import { only } from '../db/rows';
import { invalid } from '../http/refusal';
import { patients } from '../patients/tables';
import type { Work } from '../work';
import { moduleProgress } from './tables';

type Report = Pick<TrainingModule, 'progress' | 'completedAt'>;

export async function modulesOf(
  { db }: Work,
  caregiverId: string,
  lessons: Lesson[],
): Promise<TrainingModule[]> {
  const rows = await db
    .select()
    .from(moduleProgress)
    .where(eq(moduleProgress.caregiverId, caregiverId));
  return lessons.map((lesson) => {
    const row = rows.find(({ moduleId }) => moduleId === lesson.id);
    return { ...lesson, progress: row?.progress ?? {}, completedAt: row?.completedAt ?? null };
  });
}

function refuseIfAhead({ now }: Work, field: string, at: string | null | undefined) {
  if (at && elapsed(now, at) > REPORT_CLOCK_TOLERANCE) throw invalid(field, 'in_future');
}

/** A phone may hold an older lesson. Dropping its other answers also keeps the row small. */
function withinLesson({ answers = {}, ...places }: Progress, { questions }: Lesson): Progress {
  const asked = Object.entries(answers).filter(([key]) => questions.some(({ id }) => id === key));
  return { ...places, answers: Object.fromEntries(asked) };
}

async function tellCareTeams(work: Work, caregiverId: string) {
  const caredFor = await work.db
    .select({ id: patients.id })
    .from(patients)
    .where(eq(patients.caregiverId, caregiverId))
    .orderBy(patients.id);
  for (const { id } of caredFor) announceChange(work, await circleOf(work, id), 'training');
}

/** Merges a report into what is stored. The first completion stands for good. */
export async function saveProgress(
  work: Work,
  caregiverId: string,
  lesson: Lesson,
  { progress = {}, completedAt = null }: Partial<Report>,
): Promise<TrainingModule> {
  refuseIfAhead(work, 'at', lastActiveAt(progress));
  refuseIfAhead(work, 'completedAt', completedAt);

  // The idle update locks the row, so that reports from two devices take turns.
  const stored = await work.db
    .insert(moduleProgress)
    .values({ caregiverId, moduleId: lesson.id })
    .onConflictDoUpdate({
      target: [moduleProgress.caregiverId, moduleProgress.moduleId],
      set: { caregiverId },
    })
    .returning()
    .then(only);

  const merged: Report = {
    progress: mergeProgress(stored.progress, withinLesson(progress, lesson)),
    completedAt: stored.completedAt ?? completedAt,
  };
  await work.db
    .update(moduleProgress)
    .set(merged)
    .where(
      and(eq(moduleProgress.caregiverId, caregiverId), eq(moduleProgress.moduleId, lesson.id)),
    );
  await tellCareTeams(work, caregiverId);
  return { ...lesson, ...merged };
}
