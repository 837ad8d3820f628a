import {
  and,
  eq,
  inArray,
  isNull,
  lt,
  not,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { uniq } from 'es-toolkit';
import {
  MAX_PDF_COMMENTS,
  MAX_PDF_TEXT_LENGTH,
} from '../../../../../domain/limits';
import { matchAnyId, type Executor } from '../../../platform/database';
import {
  listMemberships,
  type ProjectAccess,
} from '../../access/projectAccess';
import { matchCoveredVersion } from '../../access/shareCoverage';
import { versions } from '../../assets/tables';
import { listStoredComments } from '../../comments/records';
import { comments } from '../../comments/tables';
import type { StoredRequest } from '../../decisions/storedRequests';
import { buildNoteThreads, type NoteThread } from '../../notes/noteThreads';
import { projects } from '../../projects/tables';

interface OpenNotes {
  threads: NoteThread[];
  /** The comments past a PDF's limits. */
  omittedCount: number;
}

/**
 * The record gets forwarded, so it holds the threads that every approver can read, and never a
 * team-only one. Null if there are none: reviewers and a share's visitors read different threads.
 */
async function matchCommonAudience(
  executor: Executor,
  { projectId, shareId, approvers }: StoredRequest,
): Promise<SQL | null> {
  if (!approvers.some(approver => approver.isOutside)) {
    return eq(comments.audience, 'project');
  }
  const memberships = await listMemberships(
    executor,
    eq(projects.id, projectId),
  );
  const hasReviewer = memberships.some(
    ({ role, userId }) =>
      role === 'reviewer' &&
      approvers.some(entry => entry.userId === userId && !entry.isOutside),
  );
  return shareId && !hasReviewer ? eq(comments.shareId, shareId) : null;
}

/** The request's versions, and the earlier ones whose open notes its approvers see beside them. */
function matchNotedVersions(executor: Executor, request: StoredRequest): SQL {
  const named = alias(versions, 'named');
  const isEarlier = and(
    lt(versions.number, named.number),
    isNull(versions.deletedAt),
    request.shareId
      ? matchCoveredVersion(request.shareId, versions.id)
      : undefined,
  );
  return inArray(
    comments.versionId,
    executor
      .select({ id: versions.id })
      .from(named)
      .innerJoin(versions, eq(versions.assetId, named.assetId))
      .where(
        and(
          matchAnyId(
            named.id,
            request.versions.map(version => version.versionId),
          ),
          or(eq(versions.id, named.id), isEarlier),
        ),
      ),
  );
}

/** Includes the notes on files in the Trash. Null if the approvers have no threads in common. */
export async function loadOpenNotes(
  executor: Executor,
  access: ProjectAccess,
  request: StoredRequest,
): Promise<OpenNotes | null> {
  const isReadable = await matchCommonAudience(executor, request);
  if (!isReadable) {
    return null;
  }
  const root = alias(comments, 'root');
  const order = sql`${comments.createdAt}, ${comments.id}`;
  const rows = await executor
    .select({
      id: comments.id,
      rootId: root.id,
      totalCount: sql`count(*) over ()`.mapWith(Number),
      runningLength:
        sql`sum(length(${comments.text})) over (order by ${order})`.mapWith(
          Number,
        ),
    })
    .from(comments)
    .innerJoin(
      root,
      eq(root.id, sql`coalesce(${comments.parentId}, ${comments.id})`),
    )
    .where(
      and(
        isReadable,
        matchNotedVersions(executor, request),
        not(comments.deleted),
        not(root.resolved),
      ),
    )
    .orderBy(order)
    .limit(MAX_PDF_COMMENTS);
  const ids = uniq(
    rows
      .filter(row => row.runningLength <= MAX_PDF_TEXT_LENGTH)
      .flatMap(row => [row.rootId, row.id]),
  );
  const notes = await listStoredComments(
    executor,
    access,
    matchAnyId(comments.id, ids),
    { omitDrawings: true },
  );
  return {
    threads: buildNoteThreads(notes, 'open'),
    omittedCount: (rows[0]?.totalCount ?? 0) - ids.length,
  };
}
