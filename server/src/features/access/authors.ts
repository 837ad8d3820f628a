import { sql, type Column, type SQL } from 'drizzle-orm';
import { HttpError } from '../../platform/http/errors';
import type { Viewer } from './viewer';

interface AuthorColumns {
  authorUserId: string | null;
  authorVisitId: string | null;
}

/** The author columns of a comment or decision. Throws for a guest who has given no name. */
export function getAuthorColumns(viewer: Viewer): AuthorColumns {
  if (viewer.kind === 'user' || viewer.userId) {
    return { authorUserId: viewer.userId, authorVisitId: null };
  }
  if (!viewer.guestName) {
    throw new HttpError(400, 'name_required', 'Enter your name first.');
  }
  return { authorUserId: null, authorVisitId: viewer.visitId };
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
