import { and, eq, lt } from 'drizzle-orm';
import { clamp } from 'es-toolkit';
import { revisions } from './tables';
import type { ProjectWrite } from './writeProject';

/** Capped at `now`, so that a device with a fast clock cannot block later edits. */
export function resolveEditTime(
  { now }: ProjectWrite,
  updatedAt: string | undefined,
): Date {
  return updatedAt
    ? new Date(clamp(Date.parse(updatedAt), 0, now.getTime()))
    : now;
}

/** Whether an earlier revision already applied the queued edit `editId`. */
export async function isRepeatedEdit(
  { tx, projectId, revision }: ProjectWrite,
  editId: string | undefined,
): Promise<boolean> {
  if (!editId) {
    return false;
  }
  const count = await tx.$count(
    revisions,
    and(
      eq(revisions.editId, editId),
      eq(revisions.projectId, projectId),
      lt(revisions.revision, revision),
    ),
  );
  return count > 0;
}
