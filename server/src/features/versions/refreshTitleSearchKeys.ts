import { and, eq, isNotNull, ne, or, sql } from 'drizzle-orm';
import { listAlternateTitles } from '../../../../domain/search';
import { toSearchKey } from '../../../../domain/text';
import { matchAnyId, type Executor } from '../../platform/database';
import { assets, versions } from '../assets/tables';

/**
 * Recomputes `assets.titleSearchKey`, for every asset if `assetIds` is undefined. It must follow each
 * write to an asset's name, its newest version or that version's name.
 */
export async function refreshTitleSearchKeys(
  executor: Executor,
  assetIds?: string[],
): Promise<void> {
  const rows = await executor
    .select({
      id: assets.id,
      versionId: assets.versionId,
      name: assets.name,
      versionName: versions.name,
    })
    .from(assets)
    .innerJoin(versions, eq(versions.id, assets.versionId))
    .where(
      and(
        assetIds && matchAnyId(assets.id, assetIds),
        or(isNotNull(versions.name), ne(assets.titleSearchKey, '')),
      ),
    );
  if (rows.length === 0) {
    return;
  }
  const keys = rows.map(row => ({
    key: toSearchKey(listAlternateTitles(row).join(' ')),
    ...row,
  }));
  // A caller without the project's lock must not overwrite the key of a concurrent rename or upload.
  await executor.execute(sql`
    update assets set title_search_key = computed.key
    from json_to_recordset(${JSON.stringify(keys)}::json) as computed(id uuid, "versionId" uuid, name text, key text)
    where assets.id = computed.id and version_id = computed."versionId" and assets.name = computed.name
      and title_search_key <> computed.key`);
}
