import type { Context } from 'hono';
import type { HttpEnvironment } from '../../platform/http/router';
import type { Services } from '../../platform/services';
import type { Viewer } from '../access/viewer';
import { consumeVisitorQuota } from '../access/visitorLimits';
import { recordActivity } from '../activity/recordActivity';

export interface Download {
  viewer: Viewer;
  projectId: string;
  versionIds: string[];
  /** Set for a ZIP. */
  archiveName?: string;
}

/** Records the activity if the request starts a download. A HEAD and a resumed transfer do not. */
export async function recordDownload<Environment extends HttpEnvironment>(
  context: Context<Environment>,
  { viewer, projectId, versionIds, archiveName }: Download,
  reply: Response,
): Promise<void> {
  const contentRange = reply.headers.get('Content-Range');
  if (
    context.req.method === 'HEAD' ||
    (contentRange && !contentRange.startsWith('bytes 0-'))
  ) {
    return;
  }
  await consumeVisitorQuota(context, viewer, 'writes');
  const { db, clock }: Services = context.get('services');
  await db.transaction(tx =>
    recordActivity({ tx, projectId, now: clock.now() }, viewer, {
      type: 'download',
      versionIds,
      archiveName,
      ...(viewer.share && {
        shareId: viewer.share.id,
        visitId: viewer.visitId,
      }),
    }),
  );
}
