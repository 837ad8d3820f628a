import { and, eq } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import { hasVersionNumber } from '../../../../domain/versionNames';
import { matchAnyId, type Executor } from '../../platform/database';
import type { ActivityItem } from '../activity/events';
import { assets, versions, VERSION_TITLE } from '../assets/tables';
import { shares } from '../shares/tables';
import type { LogAction } from './actions';

export type Subject = { name: string } | { userId: string };

/** What one activity adds to the log. */
export interface PlannedEntry {
  action: LogAction;
  /** Undefined for an action that has none. If it is empty, nothing is logged. */
  subjects?: Subject[];
  detail?: string;
  undoId?: string;
}

/** For a file that was purged between an activity and its logging. */
const PURGED_SUBJECT = { name: 'a deleted file' };

export function toItemSubject({
  name,
  versionNumber,
}: Pick<ActivityItem, 'name' | 'versionNumber'>): Subject {
  return {
    name:
      versionNumber && !hasVersionNumber(name, versionNumber)
        ? `${name} (v${versionNumber})`
        : name,
  };
}

function orderSubjects(
  ids: string[],
  rows: { id: string; name: string; versionNumber?: number }[],
): Subject[] {
  const rowsById = keyBy(rows, ({ id }) => id);
  return ids.map(id => toItemSubject(rowsById[id] ?? PURGED_SUBJECT));
}

export async function listVersionSubjects(
  tx: Executor,
  versionIds: string[],
): Promise<Subject[]> {
  const rows = await tx
    .select({
      id: versions.id,
      name: VERSION_TITLE,
      versionNumber: versions.number,
    })
    .from(versions)
    .innerJoin(assets, eq(assets.id, versions.assetId))
    .where(matchAnyId(versions.id, versionIds));
  return orderSubjects(versionIds, rows);
}

/** Each asset has the title of its version `versionNumber`, or else of that in `versionIds`. */
export async function listAssetSubjects(
  tx: Executor,
  assetIds: string[],
  versionNumber?: number,
  versionIds: string[] = [],
): Promise<Subject[]> {
  const rows = await tx
    .select({ id: assets.id, name: VERSION_TITLE })
    .from(assets)
    .leftJoin(
      versions,
      and(
        eq(versions.assetId, assets.id),
        versionNumber
          ? eq(versions.number, versionNumber)
          : matchAnyId(versions.id, versionIds),
      ),
    )
    .where(matchAnyId(assets.id, assetIds));
  return orderSubjects(
    assetIds,
    rows.map(row => ({ ...row, versionNumber })),
  );
}

export async function listShareSubjects(
  tx: Executor,
  shareIds: string[],
): Promise<{ name: string }[]> {
  const rows = await tx
    .select({ title: shares.title })
    .from(shares)
    .where(matchAnyId(shares.id, shareIds))
    .orderBy(shares.createdAt);
  return rows.map(({ title }) => ({ name: `"${title}"` }));
}

export async function describeLink(
  tx: Executor,
  shareId: string | undefined,
): Promise<string> {
  const [share] = shareId ? await listShareSubjects(tx, [shareId]) : [];
  return share ? `Link ${share.name}` : '';
}
