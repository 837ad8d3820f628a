import { and, count, eq } from 'drizzle-orm';
import type { Context } from 'hono';
import { isTeamRole } from '../../../../domain/permissions';
import { matchAnyId } from '../../platform/database';
import type { HttpEnvironment } from '../../platform/http/router';
import { abortOnAccessLoss } from '../access/abortOnAccessLoss';
import { requireProjectAccess } from '../access/projectAccess';
import { matchLiveVisibleVersions } from '../assets/records';
import { assets, versions } from '../assets/tables';
import type { Download } from './recordDownload';

/** Aborts the response once its viewer may no longer download all of its versions. */
export function guardDownload<Environment extends HttpEnvironment>(
  context: Context<Environment>,
  { viewer, projectId, versionIds }: Download,
): void {
  const { db } = context.get('services');
  abortOnAccessLoss(context, viewer, async currentViewer => {
    const access = await requireProjectAccess(
      db,
      currentViewer,
      projectId,
      'downloadOriginal',
    );
    // The team can restore what is deleted, so a deletion does not cost them a long ZIP.
    if (isTeamRole(access.role)) {
      return true;
    }
    const [visible] = await db
      .select({ count: count() })
      .from(versions)
      .innerJoin(assets, eq(assets.id, versions.assetId))
      .where(
        and(
          matchAnyId(versions.id, versionIds),
          matchLiveVisibleVersions(access),
        ),
      );
    return visible?.count === versionIds.length;
  });
}
