import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { union } from 'es-toolkit';
import { getOnlyRow, type Executor } from '../../platform/database';

/** The ids under which the owner of `email` writes: their account's, and their first visit's as a guest of each project. */
export function selectAuthorIds(email: SQLWrapper): SQL<string[]> {
  return sql`array(
    select account.id from users as account where account.email = ${email}
    union all
    select proof.id from share_visits as proof where proof.guest_email = ${email} and proof.primary_visit_id is null)`;
}

/** `authorId`, and the other ids of the address that this account or guest has proven. */
export async function listPersonAuthorIds(
  executor: Executor,
  authorId: string,
): Promise<string[]> {
  const email = sql`coalesce(
    (select email from users where id = ${authorId}),
    (select guest_email from share_visits where id = ${authorId}))`;
  const { rows } = await executor.execute<{ ids: string[] }>(
    sql`select ${selectAuthorIds(email)}::text[] as ids`,
  );
  return union([authorId], getOnlyRow(rows).ids);
}

/** The account of `email`, once it has opened the share. Until then nothing may reveal that it exists. */
export function selectVisitorId(
  email: SQLWrapper,
  shareId: SQLWrapper,
): SQL<string | null> {
  return sql`(
    select account.id from users as account
    where account.email = ${email}
      and exists (select from share_visits as visit where visit.share_id = ${shareId} and visit.user_id = account.id))`;
}

/** The name that the owner of `email` has shown to the project's team, as a member or as a visitor. */
export function selectKnownName(
  email: SQLWrapper,
  projectId: SQLWrapper | string,
): SQL<string | null> {
  const projectVisits = sql`
    share_visits as visit join shares as visited on visited.id = visit.share_id and visited.project_id = ${projectId}`;
  return sql`coalesce(
    (select nullif(account.display_name, '') from users as account
      where account.email = ${email} and (
        exists (
          select from members as member join projects as home on home.workspace_id = member.workspace_id
          where home.id = ${projectId} and member.user_id = account.id)
        or exists (select from ${projectVisits} where visit.user_id = account.id))),
    (select visit.guest_name from ${projectVisits} where visit.guest_email = ${email} limit 1))`;
}
