import { and, eq, ne, sql } from 'drizzle-orm';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import { buildNoteTimeline } from '../../../../../domain/noteTimeline';
import type { Decision } from '../../../../../domain/schemas/assets';
import type { FrameTiming } from '../../../../../domain/schemas/media';
import { matchAnyId, type Executor } from '../../../platform/database';
import type { ProjectAccess } from '../../access/projectAccess';
import { versions } from '../../assets/tables';
import { DECISION_COLUMNS } from '../../decisions/records';
import type {
  StoredApprover,
  StoredRequest,
  StoredVersion,
} from '../../decisions/storedRequests';
import { decisions } from '../../decisions/tables';
import { media, type MediaRow } from '../../media/tables';
import type { NoteThread } from '../../notes/noteThreads';
import { users } from '../../users/tables';
import { approvalVersions } from '../tables';
import { loadOpenNotes } from './openNotes';

export interface RecordedDecision extends Pick<
  Decision,
  | 'versionId'
  | 'status'
  | 'state'
  | 'createdAt'
  | 'updatedAt'
  | 'setAsideByName'
> {
  approver: StoredApprover;
  isAccountDeleted: boolean;
}

export interface RecordedThread extends NoteThread {
  versionNumber: number;
  timeline: FrameTiming | null;
}

export interface RecordedFile
  extends
    StoredVersion,
    Pick<MediaRow, 'checksum' | 'sizeBytes' | 'durationMs'> {
  requestedName: string | null;
  requestedNumber: number | null;
  /** Oldest first, with those that no longer stand. */
  history: RecordedDecision[];
  openThreads: RecordedThread[];
}

export interface SignOffRecord {
  request: StoredRequest;
  files: RecordedFile[];
  /** Null if the approvers have no threads in common. */
  omittedNoteCount: number | null;
}

/** Only the decisions of the request's approvers. */
async function listHistory(
  executor: Executor,
  request: StoredRequest,
): Promise<RecordedDecision[]> {
  const approversByAuthorId = new Map(
    request.approvers.flatMap(approver =>
      approver.authorIds.map(authorId => [authorId, approver] as const),
    ),
  );
  const rows = await executor
    .select({
      ...DECISION_COLUMNS,
      setAsideByName: users.displayName,
      isAccountDeleted: sql<boolean>`${decisions.formerAuthorId} is not null`,
    })
    .from(decisions)
    .leftJoin(users, eq(users.id, decisions.setAsideByUserId))
    .where(
      and(
        matchAnyId(
          decisions.versionId,
          request.versions.map(version => version.versionId),
        ),
        ne(decisions.state, 'undone'),
      ),
    )
    .orderBy(decisions.createdAt, decisions.id);
  return rows.flatMap(row => {
    const approver = approversByAuthorId.get(row.authorId);
    return approver ? { ...row, approver } : [];
  });
}

async function addTimelines(
  executor: Executor,
  threads: NoteThread[],
): Promise<RecordedThread[]> {
  const rows = await executor
    .select({ id: versions.id, versionNumber: versions.number, media })
    .from(versions)
    .innerJoin(media, eq(media.id, versions.mediaId))
    .where(
      matchAnyId(versions.id, uniq(threads.map(({ root }) => root.versionId))),
    )
    .orderBy(versions.number);
  return rows.reverse().flatMap(({ id, versionNumber, media: row }) => {
    const timeline = buildNoteTimeline({ ...row, ...row.previews });
    return threads
      .filter(({ root }) => root.versionId === id)
      .map(thread => ({ ...thread, versionNumber, timeline }));
  });
}

export async function loadRecord(
  executor: Executor,
  access: ProjectAccess,
  request: StoredRequest,
): Promise<SignOffRecord> {
  const factsByVersionId = keyBy(
    await executor
      .select({
        versionId: versions.id,
        requestedName: approvalVersions.requestedName,
        requestedNumber: approvalVersions.requestedNumber,
        checksum: media.checksum,
        sizeBytes: media.sizeBytes,
        durationMs: media.durationMs,
      })
      .from(approvalVersions)
      .innerJoin(versions, eq(versions.id, approvalVersions.versionId))
      .innerJoin(media, eq(media.id, versions.mediaId))
      .where(eq(approvalVersions.requestId, request.id)),
    row => row.versionId,
  );
  const historyByVersionId = groupBy(
    await listHistory(executor, request),
    decision => decision.versionId,
  );
  const openNotes = await loadOpenNotes(executor, access, request);
  // After stacking, two of the request's versions may be of one asset.
  const threadsByVersionId = groupBy(
    await addTimelines(executor, openNotes?.threads ?? []),
    ({ root, versionNumber }) =>
      factsByVersionId[root.versionId]?.versionId ??
      request.versions.find(
        version =>
          version.assetId === root.assetId &&
          version.versionNumber > versionNumber,
      )?.versionId ??
      '',
  );
  return {
    request,
    files: request.versions.flatMap(version => {
      const facts = factsByVersionId[version.versionId];
      const history = historyByVersionId[version.versionId] ?? [];
      const openThreads = threadsByVersionId[version.versionId] ?? [];
      return facts ? { ...version, ...facts, history, openThreads } : [];
    }),
    omittedNoteCount: openNotes?.omittedCount ?? null,
  };
}
