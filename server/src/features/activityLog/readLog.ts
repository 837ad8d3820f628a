import { and, desc, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { formatEmail } from '../../../../domain/emailDomain';
import type {
  ActivityEntry,
  ActivityFilter,
  ActivityPage,
  ActivityQuery,
} from '../../../../domain/schemas/activityLog';
import type { Services } from '../../platform/services';
import { requireProjectAccess } from '../access/projectAccess';
import type { Viewer } from '../access/viewer';
import { users } from '../users/tables';
import { describeAction, listCategoryActions, LOG_ACTIONS } from './actions';
import { logEntries, logSubjects, type LogEntryRow } from './tables';

export const LOG_PAGE_SIZE = 50;
const MAX_NAMED_SUBJECTS = 2;
const DELETED_USER_NAME = 'Former member';

export const SUBJECT_NAME = sql<string>`coalesce(${logSubjects.name}, (
  select coalesce(nullif(person.display_name, ''), person.email)
  from ${users} as person where person.id = ${logSubjects.userId}
), ${DELETED_USER_NAME})`;

/** For a left join of `users` on the entry's actor. */
export const ENTRY_COLUMNS = {
  entry: logEntries,
  userName: users.displayName,
  userEmail: users.email,
};

export interface EntryRow {
  entry: LogEntryRow;
  userName: string | null;
  userEmail: string | null;
}

export function describeActor({
  entry,
  userName,
  userEmail,
}: EntryRow): Pick<ActivityEntry, 'actorName' | 'actorEmail'> {
  const email = entry.isGuest ? entry.guestEmail : userEmail;
  const actorEmail = email && formatEmail(email);
  const actorName = entry.isGuest
    ? entry.guestName || actorEmail || 'Someone'
    : userName || actorEmail || DELETED_USER_NAME;
  return { actorName, actorEmail };
}

export function matchLogEntries(
  projectId: string,
  { category }: ActivityFilter,
): SQL | undefined {
  return and(
    eq(logEntries.projectId, projectId),
    category && inArray(logEntries.action, listCategoryActions(category)),
  );
}

function summarizeSubjects(firstNames: string[], subjectCount: number): string {
  const unnamedCount = subjectCount - firstNames.length;
  return unnamedCount > 0
    ? `${firstNames.join(', ')} and ${unnamedCount.toLocaleString('en')} more`
    : firstNames.join(' and ');
}

function toEntryRecord(
  row: EntryRow & { firstNames: string[] },
): ActivityEntry {
  const { entry, firstNames } = row;
  return {
    ...pick(entry, [
      'id',
      'action',
      'detail',
      'isGuest',
      'isUndone',
      'subjectCount',
    ]),
    ...describeActor(row),
    category: LOG_ACTIONS[entry.action].category,
    description: describeAction(
      entry.action,
      summarizeSubjects(firstNames, entry.subjectCount),
    ),
    createdAt: entry.createdAt.toISOString(),
  };
}

/** Only for admins, since it names every link's visitors and other projects. */
export async function readLogPage(
  { db }: Services,
  viewer: Viewer,
  projectId: string,
  query: ActivityQuery,
): Promise<ActivityPage> {
  await requireProjectAccess(db, viewer, projectId, 'manageProject');
  const rows = await db
    .select({
      ...ENTRY_COLUMNS,
      firstNames: sql<string[]>`array(
        select ${SUBJECT_NAME} from ${logSubjects} where ${logSubjects.entryId} = ${logEntries.id}
        order by ${logSubjects.id} limit ${MAX_NAMED_SUBJECTS})`,
    })
    .from(logEntries)
    .leftJoin(users, eq(users.id, logEntries.actorId))
    .where(
      and(
        matchLogEntries(projectId, query),
        query.cursor ? lt(logEntries.id, query.cursor) : undefined,
      ),
    )
    .orderBy(desc(logEntries.id))
    .limit(LOG_PAGE_SIZE + 1);
  const items = rows.slice(0, LOG_PAGE_SIZE).map(toEntryRecord);
  const lastItem = rows.length > LOG_PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem?.id ?? null };
}
