import { z } from 'zod';
import type { Preference } from '../../shared/preferences/preferenceStore';

const MIN_RESUMABLE_DURATION_MS = 120_000;
/** This close to either end, a clip opens at its start. */
const END_MARGIN_MS = 5000;
const MAX_RESUME_POINTS = 100;

const resumePointSchema = z.object({
  versionId: z.string(),
  positionMs: z.number(),
  frame: z.number().nullable(),
});
export type ResumePoint = z.infer<typeof resumePointSchema>;

const resumePointsSchema = z.array(resumePointSchema).catch([]);

export function getResumePreference(
  storageScope: string,
): Preference<ResumePoint[]> {
  return { key: `${storageScope}/resumePoints`, schema: resumePointsSchema };
}

export function isResumable(durationMs: number): boolean {
  return durationMs >= MIN_RESUMABLE_DURATION_MS;
}

/** Newest first. */
export function updateResumePoints(
  points: ResumePoint[],
  point: ResumePoint,
  durationMs: number,
): ResumePoint[] {
  const others = points.filter(
    ({ versionId }) => versionId !== point.versionId,
  );
  const isMidway =
    point.positionMs > END_MARGIN_MS &&
    point.positionMs < durationMs - END_MARGIN_MS;
  return isMidway ? [point, ...others].slice(0, MAX_RESUME_POINTS) : others;
}
