import { sql, type Column, type SQL } from 'drizzle-orm';
import { HttpError } from '../../platform/http/errors';
import type { Viewer } from './viewer';

interface AuthorColumns {
  authorUserId: string | null;
  authorVisitId: string | null;
}

/** The `authorId` of the records that `viewer` creates. */
export function getAuthorId(viewer: Viewer): string {
  return viewer.kind === 'user'
    ? viewer.userId
    : (viewer.userId ?? viewer.primaryVisitId ?? viewer.visitId);
}

/** Identifies `viewer` by user id or, for a guest, by visit id. */
export function getActorColumns(viewer: Viewer): AuthorColumns {
  return {
    authorUserId: viewer.userId,
    authorVisitId: viewer.userId ? null : getAuthorId(viewer),
  };
}

/** The author columns of a comment or decision. Throws for a guest who has given no name. */
export function getAuthorColumns(viewer: Viewer): AuthorColumns {
  if (viewer.kind === 'visitor' && !viewer.userId && !viewer.guestName) {
    throw new HttpError(400, 'name_required', 'Enter your name first.');
  }
  return getActorColumns(viewer);
}

/** Select expressions that turn a table's author columns into the `Author` of a record. */
export function selectAuthor(table: Record<keyof AuthorColumns, Column>): {
  authorId: SQL<string | null>;
  authorName: SQL<string | null>;
  authorIsGuest: SQL<boolean>;
} {
  const { authorUserId, authorVisitId } = table;
  return {
    authorId: sql`coalesce(${authorUserId}, ${authorVisitId})`,
    authorName: sql`coalesce(
      (select display_name from users where users.id = ${authorUserId}),
      (select guest_name from share_visits where share_visits.id = ${authorVisitId})
    )`,
    authorIsGuest: sql`${authorVisitId} is not null`,
  };
}
