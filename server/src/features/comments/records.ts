import { and, eq, getTableColumns, not, sql, type SQL } from 'drizzle-orm';
import type { Comment, Reaction } from '../../../../domain/schemas/comments';
import { matchAnyId, type Executor } from '../../platform/database';
import { createNotFoundError } from '../../platform/http/errors';
import { selectAuthor } from '../access/authors';
import type { ProjectAccess } from '../access/projectAccess';
import { matchLiveVersionId, matchVisibleComments } from '../access/rowFilters';
import { defineScopedQuery, type RowScope } from '../access/scopedQuery';
import { comments, reactions } from './tables';

const REACTION_SIZE_BYTES = 128;

const REACTION_SOURCE = sql`${reactions} where ${and(eq(reactions.commentId, comments.id), reactions.active)}`;

function selectReactions(): SQL<Reaction[]> {
  const { authorId, authorName, authorIsGuest } = selectAuthor(reactions);
  return sql`(
    select coalesce(json_agg(json_build_object(
      'emoji', ${reactions.emoji},
      'authorId', ${authorId},
      'authorName', ${authorName},
      'authorIsGuest', ${authorIsGuest}
    ) order by ${reactions.updatedAt}, ${reactions.id}), '[]')
    from ${REACTION_SOURCE}
  )`;
}

/** The stored size of the parts of a comment that can be large. */
export const COMMENT_SIZE_BYTES = sql<number>`octet_length(${comments.text}) + coalesce(pg_column_size(${comments.annotation}), 0)
  + (select count(*)::integer * ${REACTION_SIZE_BYTES} from ${REACTION_SOURCE})`;

interface ListOptions {
  /** Leaves `annotation` null. `annotationKey` still marks a drawing. */
  omitDrawings?: boolean;
  /** Leaves `text` empty. */
  omitText?: boolean;
}

function matchLiveComments(): SQL | undefined {
  return and(matchLiveVersionId(comments.versionId), not(comments.deleted));
}

export function matchReadableComments(access: ProjectAccess): SQL | undefined {
  return and(matchLiveComments(), matchVisibleComments(access));
}

function selectComments(
  executor: Executor,
  access: RowScope,
  condition: SQL | undefined,
  { omitDrawings, omitText }: ListOptions = {},
) {
  const annotation = omitDrawings ? sql<null>`null` : comments.annotation;
  return executor
    .select({
      row: {
        ...getTableColumns(comments),
        annotation,
        text: omitText ? sql<string>`''` : comments.text,
        reactions: selectReactions(),
      },
      author: selectAuthor(comments),
    })
    .from(comments)
    .where(and(condition, matchVisibleComments(access)))
    .orderBy(comments.createdAt, comments.id);
}

function toCommentRecords(
  rows: Awaited<ReturnType<typeof selectComments>>,
): Comment[] {
  return rows.map(({ row, author }) => ({
    id: row.id,
    assetId: row.assetId,
    versionId: row.versionId,
    parentId: row.parentId,
    audience: row.audience,
    shareId: row.shareId,
    text: row.text,
    timecodeMs: row.timecodeMs,
    frame: row.frame,
    endTimecodeMs: row.endTimecodeMs,
    endFrame: row.endFrame,
    page: row.page,
    anchor: row.anchor,
    pinNumber: row.pinNumber,
    crop: row.crop,
    attachments: row.attachments,
    annotationKey: row.annotationKey,
    annotation: row.annotation,
    mentionedUserIds: row.mentionedUserIds,
    reactions: row.reactions,
    resolved: row.resolved,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
    ...author,
  }));
}

const listStoredRows = defineScopedQuery(
  (executor, scope) =>
    selectComments(
      executor,
      scope,
      eq(comments.id, sql.placeholder('commentId')),
    ),
  'find_stored_comment',
);

const listLiveRows = defineScopedQuery((executor, scope) =>
  selectComments(
    executor,
    scope,
    and(
      matchAnyId(comments.id, sql.placeholder('commentIds')),
      matchLiveComments(),
    ),
  ),
);

/** Includes deleted comments, and those on files in the Trash. */
export async function listStoredComments(
  executor: Executor,
  access: ProjectAccess,
  condition: SQL | undefined,
  options?: ListOptions,
): Promise<Comment[]> {
  return toCommentRecords(
    await selectComments(executor, access, condition, options),
  );
}

/** `listCommentRecords` for a list of ids. */
export async function listCommentsById(
  executor: Executor,
  access: ProjectAccess,
  commentIds: string[],
): Promise<Comment[]> {
  return toCommentRecords(await listLiveRows(executor, access, { commentIds }));
}

/** The live comments that match `condition` and that `access` may read, oldest first. */
export function listCommentRecords(
  executor: Executor,
  access: ProjectAccess,
  condition: SQL | undefined,
  options?: ListOptions,
): Promise<Comment[]> {
  return listStoredComments(
    executor,
    access,
    and(condition, matchLiveComments()),
    options,
  );
}

/** Includes a deleted comment, whose content is erased, so that a replayed edit has an answer. */
export async function findStoredComment(
  executor: Executor,
  access: ProjectAccess,
  commentId: string,
): Promise<Comment | undefined> {
  return toCommentRecords(
    await listStoredRows(executor, access, { commentId }),
  )[0];
}

export async function findLiveComment(
  executor: Executor,
  access: ProjectAccess,
  commentId: string,
): Promise<Comment | undefined> {
  return (await listCommentsById(executor, access, [commentId]))[0];
}

/** Finds the project to lock or check. It does not check access. */
export async function findCommentProjectId(
  executor: Executor,
  commentId: string,
): Promise<string | undefined> {
  const [row] = await executor
    .select({ projectId: comments.projectId })
    .from(comments)
    .where(eq(comments.id, commentId));
  return row?.projectId;
}

/** Turns the empty result of a comment lookup into a 404. */
export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw createNotFoundError('comment');
  }
  return value;
}
