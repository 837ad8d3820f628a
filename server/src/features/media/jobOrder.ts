import { sql } from 'drizzle-orm';
import type { Services } from '../../platform/services';
import { matchCoveredVersion } from '../access/shareCoverage';
import { matchLiveShares } from '../access/shareState';
import { versions } from '../assets/tables';
import { shares } from '../shares/tables';
import { media, mediaBuilds } from './tables';

/** Jobs are queued as `backlog` or `lookahead`. Only a workspace's next job has one of the others. */
export const PRIORITIES = {
  awaited: 1,
  firstBuild: 2,
  rebuild: 3,
  backlog: 4,
  lookahead: 5,
};

/** The key of each media job starts with the media's id and a colon. */
export const JOB_MEDIA_ID = sql`split_part(jobs.key, ':', 1)`;
export const IS_JOB_WAITING = sql`jobs.locked_at is null and jobs.run_at <= now() and jobs.attempts < jobs.max_attempts`;

/**
 * Moves each workspace's most urgent job ahead of the backlog, and that of `servedWorkspaceId` behind
 * its equals, so that workspaces take turns. A job calls it as it ends, just before its worker takes
 * the next, so the order reflects the shares and viewers of that moment.
 */
export async function promoteNextJobs(
  { db, clock }: Services,
  jobNames: string[],
  servedWorkspaceId: string,
): Promise<void> {
  const sharedMediaIds = sql`
    select ${versions.mediaId} from ${mediaBuilds}
    join ${versions} on ${versions.mediaId} = ${mediaBuilds.mediaId}
    join ${shares} on ${matchCoveredVersion(shares.id, versions.id)}
    where ${matchLiveShares(clock.now())}`;
  await db.execute(sql`
    with next_jobs as (
      select distinct on (workspace_id) jobs.id, jobs.priority,
        workspace_id = ${servedWorkspaceId} as was_served,
        case
          when ${media.previews} @? '$.renditions[*] ? (@.label != "original" && @.label != "stream")'
            then ${PRIORITIES.rebuild}::int
          when ${mediaBuilds.hasViewer} or ${media.id} in (${sharedMediaIds}) then ${PRIORITIES.awaited}::int
          else ${PRIORITIES.firstBuild}::int
        end as urgency
      from graphile_worker.jobs
      join ${mediaBuilds} on ${mediaBuilds.mediaId}::text = ${JOB_MEDIA_ID}
      join ${media} on ${media.id} = ${mediaBuilds.mediaId}
      where jobs.task_identifier in ${jobNames} and jobs.priority <= ${PRIORITIES.backlog} and ${IS_JOB_WAITING}
      -- The pieces of a long film yield to every shorter one.
      order by workspace_id, urgency,
        case when jobs.task_identifier = 'encode_part' then ${media.durationMs} else 0 end, jobs.id
    )
    select from next_jobs, graphile_worker.reschedule_jobs(
      array[next_jobs.id],
      priority => urgency,
      run_at => case when was_served then now() else now() - interval '1 millisecond' end
    )
    where was_served or next_jobs.priority <> urgency`);
}
