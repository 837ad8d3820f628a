import { sql, type Column, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type {
  Decision,
  Verdict,
  VersionApproval,
} from '../../../../domain/schemas/assets';
import { resolveVerdict } from '../../../../domain/verdict';
import type { Executor } from '../../platform/database';
import { selectAuthorIds, selectVisitorId } from './addressOwners';

// The select expressions are for a query with a join.

export interface CountedPerson {
  email: string;
  authorIds: string[];
  /** Their account's id, if those who count them may know that it exists. */
  knownUserId: string | null;
}

export interface CountedRequest extends Omit<
  VersionApproval['requests'][number],
  'approvers' | 'hasHiddenApprovers'
> {
  shareId: string | null;
  approvers: (CountedPerson & { isOutside: boolean })[];
}

/** The standing decisions and the requests on one version, with no access filter. */
export interface StoredReview {
  decisions: Pick<Decision, 'authorId' | 'shareId' | 'status' | 'state'>[];
  requests: CountedRequest[];
}

const APPROVER_EMAIL = sql`approver.email`;

const REQUEST_APPROVERS = sql`(
  select json_agg(json_build_object(
    'email', approver.email,
    'isOutside', approver.is_outside,
    'authorIds', ${selectAuthorIds(APPROVER_EMAIL)} || approver.former_author_ids,
    'knownUserId', case when approver.is_outside
      then ${selectVisitorId(APPROVER_EMAIL, sql`request.share_id`)}
      else (select account.id from users as account where account.email = approver.email) end
  ) order by approver.position)
  from approvers as approver where approver.request_id = request.id)`;

const COUNTED_REQUEST = sql`json_build_object(
  'id', request.id,
  'rule', request.rule,
  'dueAt', to_char(request.due_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
  'shareId', request.share_id,
  'isSuperseded', request.next_request_id is not null,
  'approvers', ${REQUEST_APPROVERS})`;

const REQUESTED_VERSIONS = sql`
  approval_versions as named join approval_requests as request
  on request.id = named.request_id and not named.is_carried_over and request.cancelled_at is null`;

function selectRequests(versionId: Column): SQL<CountedRequest[]> {
  return sql`(
    select coalesce(json_agg(${COUNTED_REQUEST} order by request.created_at), '[]')
    from ${REQUESTED_VERSIONS} where named.version_id = ${versionId})`;
}

/** By version id. Unlike `selectReview`, it resolves a request's approvers once for all its versions. */
export async function loadCountedRequests(
  executor: Executor,
  versionIds: string[],
): Promise<Record<string, CountedRequest[]>> {
  const { rows } = await executor.execute<{
    counted: CountedRequest;
    namedIds: string[];
  }>(sql`
    select ${COUNTED_REQUEST} as counted, array_agg(named.version_id::text) as "namedIds"
    from ${REQUESTED_VERSIONS} where named.version_id = any(${sql.param(versionIds)}::uuid[])
    group by request.id`);
  const entries = rows.flatMap(({ counted, namedIds }) =>
    namedIds.map(versionId => ({ ...counted, versionId })),
  );
  return groupBy(entries, ({ versionId }) => versionId);
}

export function selectReview(versionId: Column): SQL<StoredReview> {
  return sql`json_build_object('requests', ${selectRequests(versionId)}, 'decisions', (
    select coalesce(json_agg(json_build_object(
      'authorId', coalesce(counted.author_user_id, counted.author_visit_id, counted.former_author_id),
      'shareId', counted.share_id, 'status', counted.status, 'state', counted.state)), '[]')
    from decisions as counted
    where counted.version_id = ${versionId} and counted.state = 'standing'))`;
}

export function selectVerdict(versionId: Column): SQL<Verdict> {
  return selectReview(versionId).mapWith(resolveVerdict);
}
