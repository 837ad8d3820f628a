import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { ApprovalState } from '../../../../domain/schemas/approvals';
import type {
  Decision,
  VersionApproval,
} from '../../../../domain/schemas/assets';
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
  reportedState: ApprovalState;
  approvers: (CountedPerson & { isOutside: boolean })[];
}

/** The standing decisions and the requests on one version, with no access filter. */
export interface StoredReview {
  decisions: Pick<Decision, 'authorId' | 'shareId' | 'status' | 'state'>[];
  requests: CountedRequest[];
}

interface SelectedReview<Decisions = StoredReview['decisions']> {
  decisions: Decisions;
  requestIds: string[];
}

type ReviewResolver = <Decisions>(review: SelectedReview<Decisions>) => {
  decisions: Decisions;
  requests: CountedRequest[];
};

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
  'reportedState', request.reported_state,
  'isSuperseded', request.next_request_id is not null,
  'approvers', ${REQUEST_APPROVERS})`;

/** Includes cancelled requests: a join here would be planned as a scan of all requests for each row. */
export function selectRequestIds(versionId: SQLWrapper): SQL<string[]> {
  return sql`array(
    select named.request_id::text from approval_versions as named
    where named.version_id = ${versionId} and not named.is_carried_over)`;
}

export function selectReview(versionId: SQLWrapper): SQL<SelectedReview> {
  return sql`json_build_object('requestIds', ${selectRequestIds(versionId)}, 'decisions', (
    select coalesce(json_agg(json_build_object(
      'authorId', coalesce(counted.author_user_id, counted.author_visit_id, counted.former_author_id),
      'shareId', counted.share_id, 'status', counted.status, 'state', counted.state)), '[]')
    from decisions as counted
    where counted.version_id = ${versionId} and counted.state = 'standing'))`;
}

/** Oldest first, without the cancelled ones. */
async function loadCountedRequests(
  executor: Executor,
  requestIds: string[],
): Promise<CountedRequest[]> {
  if (requestIds.length === 0) {
    return [];
  }
  const { rows } = await executor.execute<{ counted: CountedRequest }>(sql`
    select ${COUNTED_REQUEST} as counted from approval_requests as request
    where request.id = any(${sql.param(requestIds)}::uuid[]) and request.cancelled_at is null
    order by request.created_at, request.id`);
  return rows.map(row => row.counted);
}

/** The function gives one of `reviews` its requests. Each is loaded once for all its versions. */
export async function loadReviewResolver(
  executor: Executor,
  reviews: Pick<SelectedReview, 'requestIds'>[],
): Promise<ReviewResolver> {
  const requests = await loadCountedRequests(
    executor,
    uniq(reviews.flatMap(({ requestIds }) => requestIds)),
  );
  const indexesById = new Map(requests.map(({ id }, index) => [id, index]));
  return ({ decisions, requestIds }) => ({
    decisions,
    requests: requestIds
      .flatMap(id => indexesById.get(id) ?? [])
      .sort((left, right) => left - right)
      .flatMap(index => requests[index] ?? []),
  });
}
