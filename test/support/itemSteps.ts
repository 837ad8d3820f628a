import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { assets, versions } from '../../server/src/features/assets/tables';
import { buildNameColumns } from '../../server/src/features/folders/siblingNames';
import { media } from '../../server/src/features/media/tables';
import { writeProject } from '../../server/src/features/sync/writeProject';
import { EMPTY_PREVIEWS } from '../../domain/schemas/media';
import type { ApiActor } from '../../dev/apiActor';
import type { ItemRef } from '../../domain/schemas/items';
import type { Studio } from './studio';

type ItemRecord = { id: string; path?: string[] };

export function toRef({ id, path }: ItemRecord): ItemRef {
  return { type: path ? 'folder' : 'asset', id };
}

export function createFolder(
  studio: Studio,
  name: string,
  parent?: { id: string },
  actor: ApiActor = studio.admin,
) {
  return actor.post('/folders', {
    parentId: parent?.id ?? studio.project.rootFolderId,
    name,
  });
}

/** The item routes of the studio's project, as `actor`. They take asset and folder records. */
export function createItemClient(
  studio: Studio,
  actor: ApiActor = studio.admin,
) {
  const post = (path: string, body: unknown) =>
    actor.post(`/projects/${studio.project.id}/${path}`, body);
  const createPlacer =
    (action: string) =>
    (
      records: ItemRecord[],
      destination: { id: string },
      options: { keepBoth?: boolean } = {},
    ) =>
      post(`items/${action}`, {
        items: records.map(toRef),
        folderId: destination.id,
        ...options,
      });
  return {
    rename: (record: ItemRecord, name: string) =>
      post('items/rename', { ...toRef(record), name }),
    move: createPlacer('move'),
    copy: createPlacer('copy'),
    delete: (records: ItemRecord[]) =>
      post('items/delete', { items: records.map(toRef) }),
    restore: (deletionIds: string[]) => post('trash/restore', { deletionIds }),
    export: (records: ItemRecord[]) =>
      post('exports', { items: records.map(toRef) }),
    listTrash: (query = '') =>
      actor.get(`/projects/${studio.project.id}/trash${query}`),
  };
}

export function listErrorCodes({
  results,
}: {
  results: { error: { code: string } | null }[];
}) {
  return results.map(result => result.error?.code ?? null);
}

/** The sorted paths of the project's live items, such as `A/` and `A/Clip.mp4`. */
export async function listLivePaths({
  server,
  project,
}: Pick<Studio, 'server' | 'project'>) {
  const { rows } = await server.services.db.execute<{ path: string }>(sql`
    with recursive tree(id, path) as (
      select ${project.rootFolderId}::uuid, ''
      union all
      select child.id, tree.path || child.name || '/'
      from folders child join tree on child.parent_id = tree.id where not child.deleted
    )
    select path from tree where path <> ''
    union all
    select path || name from assets join tree on tree.id = assets.folder_id where not deleted`);
  return rows.map(row => row.path).sort();
}

/** `count` records named `Take N.mp4`, uploaded by the admin, that share one stored byte. */
export async function seedManyAssets(
  { server, project, admin }: Studio,
  count: number,
  folderId = project.rootFolderId,
) {
  const mediaId = randomUUID();
  const records = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    versionId: randomUUID(),
    ...buildNameColumns(`Take ${index + 1}.mp4`),
  }));
  await server.services.storage.writeObject(
    `${mediaId}/original`,
    Readable.from([Buffer.from('x')]),
  );
  await writeProject(
    server.services,
    { projectId: project.id, event: 'asset.created' },
    async ({ tx, projectId, revision, now }) => {
      const common = { uploaderId: admin.id, createdAt: now };
      await tx.insert(media).values({
        id: mediaId,
        storageKey: `${mediaId}/original`,
        sizeBytes: 1,
        kind: 'video',
        mime: 'video/mp4',
        previews: EMPTY_PREVIEWS,
        processing: false,
        createdAt: now,
      });
      for (const batch of chunk(records, 1000)) {
        await tx.insert(assets).values(
          batch.map(record => ({
            ...record,
            ...common,
            projectId,
            folderId,
            revision,
            updatedAt: now,
          })),
        );
        await tx.insert(versions).values(
          batch.map(({ id, versionId }) => ({
            ...common,
            id: versionId,
            assetId: id,
            mediaId,
            number: 1,
          })),
        );
      }
    },
  );
  return records;
}
