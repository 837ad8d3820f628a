import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../platform/database';
import { assets, versions } from '../assets/tables';
import { projects } from '../projects/tables';
import {
  media,
  mediaBuilds,
  type BuildRef,
  type BuildRow,
  type MediaRow,
} from './tables';

export interface MediaBuild {
  row: MediaRow;
  build: BuildRow;
}

export function matchBuild({ mediaId, generation }: BuildRef): SQL | undefined {
  return and(
    eq(mediaBuilds.mediaId, mediaId),
    eq(mediaBuilds.generation, generation),
  );
}

/** Whether an undeleted version uses the build's media, in an undeleted project and an asset that meets `condition`. */
export function matchLiveBuilds(condition: SQL = sql`true`): SQL {
  return sql`exists (
    select from ${versions} join ${assets} on ${assets.id} = ${versions.assetId}
    join ${projects} on ${projects.id} = ${assets.projectId} and ${projects.deletedAt} is null
    where ${versions.mediaId} = ${mediaBuilds.mediaId}
      and ${versions.deletedAt} is null and not ${assets.deleted} and ${condition}
  )`;
}

export async function findLiveBuild(
  executor: Executor,
  condition: SQL | undefined,
): Promise<MediaBuild | undefined> {
  const [result] = await executor
    .select({ row: media, build: mediaBuilds })
    .from(mediaBuilds)
    .innerJoin(media, eq(media.id, mediaBuilds.mediaId))
    .where(and(condition, matchLiveBuilds()));
  return result;
}
