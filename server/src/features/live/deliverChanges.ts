import { and, desc, eq, gt, lte } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';
import {
  RECORD_TYPES,
  type ChangePage,
  type ProjectEvent,
  type ProjectMessage,
  type RecordType,
} from '../../../../domain/schemas/sync';
import type { Database } from '../../platform/database';
import type { Services } from '../../platform/services';
import { listProjectAccess, type ProjectAccess } from '../access/projectAccess';
import { readChanges } from '../changeFeed/changes';
import { computeAccessHash, decodeCursor } from '../changeFeed/cursor';
import { revisions } from '../writing/tables';
import {
  revalidateConnections,
  sendMessage,
  sendSerialized,
  type LiveConnection,
} from './connection';

// A larger change is announced without its records, and the client fetches them in pages.
const MAX_RECORDS_PER_MESSAGE = 200;

/** Comments and collections have events of their own, since not every viewer sees them. */
function isEventAbout(event: ProjectEvent, type: RecordType): boolean {
  return (
    (type === 'comments') === event.startsWith('comment.') &&
    (type === 'collections') === event.startsWith('collection.')
  );
}

/** The names of the events behind `page`, omitting kinds of which the viewer received nothing. */
async function listVisibleEvents(
  db: Database,
  projectId: string,
  fromCursor: string,
  page: ChangePage,
): Promise<ProjectEvent[]> {
  if (page.reset) {
    return ['project.updated'];
  }
  const changedTypes = RECORD_TYPES.filter(
    type =>
      page[type].length > 0 || page.removed.some(row => row.type === type),
  );
  if (changedTypes.length === 0) {
    return [];
  }
  const rows = await db
    .select({ event: revisions.event })
    .from(revisions)
    .where(
      and(
        eq(revisions.projectId, projectId),
        gt(revisions.revision, decodeCursor(fromCursor)?.baseRevision ?? 0),
        lte(revisions.revision, page.revision),
      ),
    )
    .orderBy(desc(revisions.revision))
    .limit(MAX_RECORDS_PER_MESSAGE);
  const events = uniq(rows.map(row => row.event).reverse()).filter(
    event =>
      event !== 'share.updated' &&
      changedTypes.some(type => isEventAbout(event, type)),
  );
  return events.length > 0 ? events : ['project.updated'];
}

async function deliverToGroup(
  db: Database,
  access: ProjectAccess,
  fromCursor: string,
  connections: LiveConnection[],
): Promise<void> {
  const projectId = access.project.id;
  const page = await readChanges(db, access, {
    cursor: fromCursor,
    limit: MAX_RECORDS_PER_MESSAGE,
  });
  const events = await listVisibleEvents(db, projectId, fromCursor, page);
  const isComplete = !page.reset && !page.hasMore;

  events.forEach((type, index) => {
    const message: ProjectMessage = {
      type,
      projectId,
      revision: page.revision,
    };
    if (isComplete && index === 0) {
      message.changes = { fromCursor, page };
    }
    const json = JSON.stringify(message);
    for (const { socket, cursors } of connections) {
      sendSerialized(socket, json);
      // A client that subscribed again meanwhile keeps the cursor it sent.
      if (isComplete && cursors.get(projectId) === fromCursor) {
        cursors.set(projectId, page.cursor);
      }
    }
  });
}

/** Sends each connection what it may see of a project's changes, one query per distinct view. */
export async function deliverChanges(
  services: Services,
  projectId: string,
  subscribers: LiveConnection[],
): Promise<void> {
  const connections = await revalidateConnections(services, subscribers);
  const viewers = connections.map(connection => connection.viewer);
  const accessList = await listProjectAccess(services.db, viewers, projectId);
  const accessByViewer = new Map(
    accessList.map(access => [access.viewer, access]),
  );

  const deliveries = connections.flatMap((connection, index) => {
    const viewer = viewers[index];
    const access = viewer && accessByViewer.get(viewer);
    const cursor = connection.cursors.get(projectId);
    if (!access) {
      connection.cursors.delete(projectId);
      sendMessage(connection.socket, { type: 'overview.changed' });
    }
    return access && cursor !== undefined ? { connection, access, cursor } : [];
  });
  const groups = groupBy(
    deliveries,
    ({ access, cursor }) => `${computeAccessHash(access)} ${cursor}`,
  );
  for (const group of Object.values(groups)) {
    const [first] = group;
    if (first) {
      const groupConnections = group.map(delivery => delivery.connection);
      await deliverToGroup(
        services.db,
        first.access,
        first.cursor,
        groupConnections,
      );
    }
  }
}
