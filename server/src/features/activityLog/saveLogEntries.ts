import { and, desc, eq } from 'drizzle-orm';
import { chunk, isEqual, pick, takeWhile } from 'es-toolkit';
import { getOnlyRow, type Executor } from '../../platform/database';
import type { ActivityRow } from '../activity/tables';
import { shareVisits } from '../shares/tables';
import { planEntries } from './planEntries';
import type { PlannedEntry } from './subjects';
import { logEntries, logSubjects, type LogEntryRow } from './tables';

/** The app sends a large selection as several requests, and each upload as its own. */
const MAX_MERGE_GAP_MS = 5 * 60_000;
const MERGE_KEYS = [
  'action',
  'detail',
  'undoId',
  'guestName',
  'guestEmail',
] as const;
const MAX_INTERLEAVED_ENTRIES = 20;
const SUBJECTS_PER_INSERT = 5000;

type Actor = Pick<
  LogEntryRow,
  'actorId' | 'isGuest' | 'guestName' | 'guestEmail'
>;
type NewEntry = Omit<LogEntryRow, 'id' | 'isUndone'>;

async function loadActor(
  tx: Executor,
  { sequence, authorUserId, authorVisitId }: ActivityRow,
): Promise<Actor> {
  const actorId = authorUserId ?? authorVisitId;
  if (!actorId) {
    throw new Error(
      `Activity ${sequence} has neither authorUserId nor authorVisitId`,
    );
  }
  const [visit] = authorVisitId
    ? await tx
        .select()
        .from(shareVisits)
        .where(eq(shareVisits.id, authorVisitId))
    : [];
  return {
    actorId,
    isGuest: authorVisitId !== null,
    guestName: visit?.guestName ?? null,
    guestEmail: visit?.guestEmail ?? null,
  };
}

/** Each upload into a followed folder is both uploaded and shared, once for each link. */
function isInterleaved({ action }: Pick<LogEntryRow, 'action'>): boolean {
  return action === 'uploaded' || action === 'shared';
}

/** Extends the actor's latest entry if `entry` continues it. Resolves to the id of the saved entry. */
async function mergeOrInsertEntry(
  tx: Executor,
  entry: NewEntry,
): Promise<number> {
  const { projectId, actorId, subjectCount, updatedAt } = entry;
  const recentEntries = await tx
    .select()
    .from(logEntries)
    .where(
      and(eq(logEntries.projectId, projectId), eq(logEntries.actorId, actorId)),
    )
    .orderBy(desc(logEntries.id))
    .limit(isInterleaved(entry) ? MAX_INTERLEAVED_ENTRIES : 1);
  const latest = takeWhile(
    recentEntries,
    other => isInterleaved(other) === isInterleaved(entry),
  ).find(other => isEqual(pick(other, MERGE_KEYS), pick(entry, MERGE_KEYS)));
  if (
    latest &&
    subjectCount > 0 &&
    !latest.isUndone &&
    updatedAt.getTime() - latest.updatedAt.getTime() < MAX_MERGE_GAP_MS
  ) {
    await tx
      .update(logEntries)
      .set({ subjectCount: latest.subjectCount + subjectCount, updatedAt })
      .where(eq(logEntries.id, latest.id));
    return latest.id;
  }
  return getOnlyRow(
    await tx.insert(logEntries).values(entry).returning({ id: logEntries.id }),
  ).id;
}

async function saveEntry(
  tx: Executor,
  row: ActivityRow,
  { action, subjects = [], detail = '', undoId }: PlannedEntry,
): Promise<void> {
  const { projectId, createdAt } = row;
  const entryId = await mergeOrInsertEntry(tx, {
    ...(await loadActor(tx, row)),
    projectId,
    action,
    detail,
    undoId: undoId ?? null,
    subjectCount: subjects.length,
    createdAt,
    updatedAt: createdAt,
  });
  for (const batch of chunk(subjects, SUBJECTS_PER_INSERT)) {
    await tx
      .insert(logSubjects)
      .values(batch.map(subject => ({ ...subject, entryId, createdAt })));
  }
}

/** The activity consumer that keeps a project's log. An Undo marks its entries, and removes none. */
export async function saveLogEntries(
  tx: Executor,
  projectId: string,
  rows: ActivityRow[],
): Promise<void> {
  for (const row of rows) {
    if (row.activity.type === 'undo') {
      const { actorId } = await loadActor(tx, row);
      await tx
        .update(logEntries)
        .set({ isUndone: true })
        .where(
          and(
            eq(logEntries.undoId, row.activity.undoId),
            eq(logEntries.projectId, projectId),
            eq(logEntries.actorId, actorId),
          ),
        );
    }
    for (const entry of await planEntries(tx, row)) {
      if (entry.subjects?.length !== 0) {
        await saveEntry(tx, row, entry);
      }
    }
  }
}
