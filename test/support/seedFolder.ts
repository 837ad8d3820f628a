import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Folder } from '../../domain/schemas/folders';
import { EMPTY_PREVIEWS } from '../../domain/schemas/media';
import { assets, versions } from '../../server/src/features/assets/tables';
import { buildNameColumns } from '../../server/src/features/folders/siblingNames';
import { media } from '../../server/src/features/media/tables';
import { writeProject } from '../../server/src/features/writing/writeProject';
import { getOnlyRow } from '../../server/src/platform/database';
import { uploadFile, waitForProcessing } from '../../dev/uploadFile';
import type { Studio } from './studio';

export interface AssetSeed extends Partial<typeof assets.$inferInsert> {
  name: string;
  /** Defaults to a 60 s video with no stored bytes. */
  mediaId?: string;
  versionNumber?: number;
}

export function createFolder(
  { admin, project }: Studio,
  name: string,
  parentId = project.rootFolderId,
) {
  return admin.post<Folder>('/folders', { parentId, name });
}

/** A media record with no stored bytes. Returns its id. */
export async function seedMedia(
  { server }: Studio,
  values: Partial<typeof media.$inferInsert> = {},
) {
  const { id = randomUUID() } = values;
  await server.services.db.insert(media).values({
    id,
    storageKey: `${id}/original`,
    sizeBytes: 1000,
    kind: 'video',
    mime: 'video/mp4',
    durationMs: 60_000,
    previews: EMPTY_PREVIEWS,
    processing: false,
    createdAt: new Date(),
    ...values,
  });
  return id;
}

/** Uploads and processes a file in the studio's project. Returns its media id, for any project. */
export async function uploadMedia(
  { server, admin, project }: Studio,
  source: string | Uint8Array,
) {
  const assetId = await uploadFile(admin, project.rootFolderId, source);
  await waitForProcessing(admin, assetId);
  return getOnlyRow(
    await server.services.db
      .select()
      .from(versions)
      .where(eq(versions.assetId, assetId)),
  ).mediaId;
}

/** Inserts any number of assets with their fields in one write. Returns their ids, in order. */
export async function seedFolder(
  studio: Studio,
  seeds: AssetSeed[],
  folderId = studio.project.rootFolderId,
): Promise<string[]> {
  const defaultMediaId = await seedMedia(studio);
  const rows = seeds.map(seed => ({
    id: randomUUID(),
    versionId: randomUUID(),
    projectId: studio.project.id,
    folderId,
    uploaderId: studio.admin.id,
    createdAt: new Date(),
    updatedAt: new Date(),
    ...seed,
    ...buildNameColumns(seed.name),
  }));
  await writeProject(
    studio.server.services,
    { projectId: studio.project.id, event: 'asset.created' },
    async ({ tx, revision }) => {
      for (const batch of chunk(rows, 1000)) {
        await tx
          .insert(assets)
          .values(batch.map(row => ({ ...row, revision })));
        await tx.insert(versions).values(
          batch.map(row => ({
            id: row.versionId,
            assetId: row.id,
            mediaId: row.mediaId ?? defaultMediaId,
            number: row.versionNumber ?? 1,
            uploaderId: row.uploaderId,
            createdAt: row.createdAt,
          })),
        );
      }
    },
  );
  return rows.map(row => row.id);
}

/** Seeds named `Take 1` to `Take COUNT`. */
export function buildTakes(count: number): AssetSeed[] {
  return Array.from({ length: count }, (_, index) => ({
    name: `Take ${index + 1}`,
  }));
}
