import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import type { ApiActor } from '../../dev/apiActor';
import type { ItemRef } from '../../domain/schemas/items';
import { buildTakes, seedFolder, seedMedia } from './seedFolder';
import type { Studio } from './studio';

type ItemRecord = { id: string; path?: string[] };

export function toRef({ id, path }: ItemRecord): ItemRef {
  return { type: path ? 'folder' : 'asset', id };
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
    createFolder: (name: string, parentId = studio.project.rootFolderId) =>
      actor.post('/folders', { parentId, name }),
    rename: (record: ItemRecord, name: string) =>
      post('items/rename', { ...toRef(record), name }),
    renameAll: (renames: [ItemRecord, string][]) =>
      post('items/bulk-rename', {
        items: renames.map(([record, name]) => ({ ...toRef(record), name })),
      }),
    undoRename: ({ renameId }: { renameId: string }) =>
      post('items/bulk-rename/undo', { renameId }),
    exportList: (records: ItemRecord[], options: object) =>
      post('asset-lists', { items: records.map(toRef), ...options }),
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

/** `count` assets named `Take N` that share one stored byte. */
export async function seedStoredAssets(
  studio: Studio,
  count: number,
  folderId?: string,
) {
  const mediaId = await seedMedia(studio, {
    sizeBytes: 1,
    fileExtension: '.mp4',
  });
  await studio.server.services.storage.writeObject(
    `${mediaId}/original`,
    Readable.from([Buffer.from('x')]),
  );
  const seeds = buildTakes(count).map(seed => ({ ...seed, mediaId }));
  return (await seedFolder(studio, seeds, folderId)).map(id => ({ id }));
}
